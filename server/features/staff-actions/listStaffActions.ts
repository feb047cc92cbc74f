import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Page, PageQuery } from '@/contract/primitives';
import type { StaffAction, StaffActionKind } from '@/contract/staffActions';
import type { Queryable } from '@/server/db/connection';
import { paginateBySequence } from '@/server/db/pagination';
import { users } from '../accounts/tables';
import { bookings } from '../bookings/tables';
import { staffActions } from './tables';

const SINGLE_TRUCK_ACTIONS: StaffActionKind[] = ['checked_in', 'checked_out', 'booking_cancelled'];

export async function listStaffActions(
  db: Queryable,
  query: PageQuery,
): Promise<Page<StaffAction>> {
  const pagination = paginateBySequence(query, staffActions.sequence);
  const rows = await db
    .select({ ...getTableColumns(staffActions), staffName: users.name, plate: bookings.plate })
    .from(staffActions)
    .leftJoin(users, eq(users.id, staffActions.staffId))
    // The plate is joined, not copied into the log, so that deleting an account erases it here too.
    .leftJoin(
      bookings,
      and(
        eq(bookings.id, staffActions.subjectId),
        inArray(staffActions.action, SINGLE_TRUCK_ACTIONS),
      ),
    )
    .where(pagination.where)
    .orderBy(...pagination.orderBy)
    .limit(pagination.limit);
  return pagination.toPage(rows, ({ sequence, at, ...fields }) => ({
    ...fields,
    id: String(sequence),
    at: at.toISOString(),
  }));
}
