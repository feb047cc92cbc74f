import { terminalEndpoints } from '@/contract/terminals';
import { defineRoute } from '@/server/http/route';
import { defineCachedRoute } from './cachedRoute';
import { clearNotice, createTerminal, postNotice, updateTerminal } from './editing';
import { getTerminalDetail, listTerminals } from './queries';
import { getDetailVersion, getListVersion } from './versions';

export const terminalRoutes = [
  defineCachedRoute(terminalEndpoints.listTerminals, (context) => {
    const now = context.clock.now();
    return {
      key: 'all',
      readVersion: () => getListVersion(context.db, now),
      load: async () => ({ items: await listTerminals(context, now) }),
    };
  }),
  defineCachedRoute(terminalEndpoints.getTerminal, (context, { params }) => {
    const now = context.clock.now();
    return {
      key: params.id,
      readVersion: () => getDetailVersion(context.db, params.id, now),
      load: () => getTerminalDetail(context, params.id, now),
    };
  }),
  defineRoute(terminalEndpoints.createTerminal, async (context, { user, body }) => {
    const terminal = await createTerminal(context, user.id, body);
    return getTerminalDetail(context, terminal.id);
  }),
  defineRoute(terminalEndpoints.updateTerminal, async (context, { user, params, body }) => {
    await updateTerminal(context, user.id, params.id, body);
    return getTerminalDetail(context, params.id);
  }),
  defineRoute(terminalEndpoints.postTerminalNotice, async (context, { user, params, body }) => {
    await postNotice(context, user.id, params.id, body);
    return getTerminalDetail(context, params.id);
  }),
  defineRoute(terminalEndpoints.clearTerminalNotice, async (context, { user, params }) => {
    await clearNotice(context, user.id, params.id);
  }),
];
