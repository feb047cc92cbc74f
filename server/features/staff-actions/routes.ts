import { staffActionEndpoints } from '@/contract/staffActions';
import { defineRoute } from '@/server/http/route';
import { listStaffActions } from './listStaffActions';

export const staffActionRoutes = [
  defineRoute(staffActionEndpoints.listStaffActions, ({ db }, { query }) =>
    listStaffActions(db, query),
  ),
];
