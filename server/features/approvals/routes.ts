import { lotEndpoints } from '@/contract/lot';
import { defineRoute } from '@/server/http/route';
import { approveRequest, rejectRequest } from './decisions';
import { listApprovals } from './queue';

export const approvalRoutes = [
  defineRoute(lotEndpoints.listApprovals, ({ db }, { query }) => listApprovals(db, query)),
  defineRoute(lotEndpoints.approveRequest, (context, { user, params }) =>
    approveRequest(context, user.id, params.bookingId),
  ),
  defineRoute(lotEndpoints.rejectRequest, (context, { user, params, body }) =>
    rejectRequest(context, user.id, params.bookingId, body.reason),
  ),
];
