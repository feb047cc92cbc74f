import { addHours } from 'date-fns/addHours';
import { and, eq, gt, inArray, isNull, lte, not, sum, type SQL } from 'drizzle-orm';
import type { GateBooking, GateList } from '@/contract/lot';
import type { Page, PageQuery } from '@/contract/primitives';
import type { StorageContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { paginateByStart } from '../bookings/listing';
import { bookings, isOnSite } from '../bookings/tables';
import { isOverstayingAt } from '../capacity/overstays';
import { selectStaffBookings, toGateBooking } from './staffBookings';

const EXPECTED_WITHIN_HOURS = 12;

function isInGateList(list: GateList, now: Date): SQL | undefined {
  if (list === 'overstaying') return isOverstayingAt(now);
  if (list === 'present') return and(isOnSite, not(isOverstayingAt(now)));
  return and(
    inArray(bookings.status, ['confirmed', 'active']),
    isNull(bookings.checkedInAt),
    lte(bookings.start, addHours(now, EXPECTED_WITHIN_HOURS)),
    gt(bookings.end, now),
  );
}

async function listMatchingBookings(
  { db, clock }: StorageContext,
  query: PageQuery,
  where: SQL | undefined,
): Promise<Page<GateBooking>> {
  const pagination = paginateByStart(query, 'asc');
  const rows = await selectStaffBookings(db)
    .where(and(where, pagination.where))
    .orderBy(...pagination.orderBy)
    .limit(pagination.limit);
  return pagination.toPage(rows, (row) => toGateBooking(row, clock.now()));
}

export function listGateBookings(
  context: StorageContext,
  query: PageQuery & { list: GateList; zoneId?: string },
): Promise<Page<GateBooking>> {
  const isInZone = query.zoneId ? eq(bookings.zoneId, query.zoneId) : undefined;
  return listMatchingBookings(
    context,
    query,
    and(isInGateList(query.list, context.clock.now()), isInZone),
  );
}

export async function listOwedBookings(
  context: StorageContext,
  query: PageQuery,
): Promise<Page<GateBooking> & { totalOwedCents: number }> {
  const isOwed = gt(bookings.owedCents, 0);
  const [page, totals] = await Promise.all([
    listMatchingBookings(context, query, isOwed),
    context.db
      .select({ owedCents: sum(bookings.owedCents) })
      .from(bookings)
      .where(isOwed),
  ]);
  return { ...page, totalOwedCents: Number(getFirstRow(totals).owedCents) };
}
