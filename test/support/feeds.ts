import { createFeedKey } from '@/server/features/feeds/keys';
import { insertTerminal } from '@/server/features/terminals/editing';
import { createApiClient } from './apiClient';

/** Creates a feed key. `deliver` posts a string, a Buffer or a JSON value with it. */
export async function createFeed(server, kind, mapping = {}, terminalId = undefined) {
  const { feed, key } = await createFeedKey(server.context, {
    kind,
    name: kind,
    mapping,
    terminalId,
  });
  const client = createApiClient(server.url, key);
  return {
    id: feed.id,
    key,
    client,
    deliver: (body, query = {}, headers = {}) =>
      client.sendRequest('post', `/feeds/${kind}`, { body, query, headers }),
  };
}

export function addTerminal(server, name = 'Pier A', code = undefined) {
  return insertTerminal(server.context.db, { name, code });
}

export async function listItems(server, path) {
  return (await server.guest.get(path)).body.items;
}

export function joinLines(...lines) {
  return lines.join('\n');
}
