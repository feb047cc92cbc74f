import { terminalEndpoints } from '@/contract/terminals';
import { defineRoute } from '@/server/http/route';
import { defineCachedRoute } from './cachedRoute';
import { clearNotice, createTerminal, postNotice, updateTerminal } from './editing';
import { getTerminalDetail, listTerminals } from './queries';
import { LIST_KEY, readDetailVersions, readListVersions } from './versions';

export const terminalRoutes = [
  defineCachedRoute(terminalEndpoints.listTerminals, {
    getKey: () => LIST_KEY,
    readVersions: readListVersions,
    loadBody: async (context, _key, now) => ({ items: await listTerminals(context, now) }),
  }),
  defineCachedRoute(terminalEndpoints.getTerminal, {
    getKey: ({ params }) => params.id,
    readVersions: readDetailVersions,
    loadBody: getTerminalDetail,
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
