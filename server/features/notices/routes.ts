import { noticeEndpoints } from '@/contract/notices';
import { defineRoute } from '@/server/http/route';
import { getInboxSummary, listNotices, markNoticesRead } from './inbox';
import { registerPushDevice } from './pushDevices';

export const noticeRoutes = [
  defineRoute(noticeEndpoints.listNotices, (context, { user, query }) =>
    listNotices(context, user.id, query.language ?? user.language, query),
  ),
  defineRoute(noticeEndpoints.getInboxSummary, ({ db }, { user }) => getInboxSummary(db, user.id)),
  defineRoute(noticeEndpoints.markNoticesRead, (context, { user, params, body }) =>
    markNoticesRead(context, user.id, params.id, body.scope),
  ),
  defineRoute(noticeEndpoints.registerPushDevice, ({ db }, { sessionId, body }) =>
    registerPushDevice(db, sessionId, body),
  ),
];
