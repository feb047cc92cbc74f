import { eq, getTableColumns } from 'drizzle-orm';
import type { Page, PageQuery } from '@/contract/primitives';
import type { StaffAction } from '@/contract/staffActions';
import type { Queryable } from '@/server/db/connection';
import { paginateBySequence } from '@/server/db/pagination';
import { users } from '../accounts/tables';
import { staffActions } from './tables';

export async function listStaffActions(
  db: Queryable,
  query: PageQuery,
): Promise<Page<StaffAction>> {
  const pagination = paginateBySequence(query, staffActions.sequence);
  const rows = await db
    .select({ ...getTableColumns(staffActions), staffName: users.name })
    .from(staffActions)
    .leftJoin(users, eq(users.id, staffActions.staffId))
    .where(pagination.where)
    .orderBy(...pagination.orderBy)
    .limit(pagination.limit);
  return pagination.toPage(rows, ({ sequence, at, ...fields }) => ({
    ...fields,
    id: String(sequence),
    at: at.toISOString(),
  }));
}
