import { addHours } from 'date-fns/addHours';
import { and, eq, gt, inArray, isNull, lte, sum, type SQL } from 'drizzle-orm';
import type { GateBooking, GateList } from '@/contract/lot';
import type { Page, PageQuery } from '@/contract/primitives';
import type { StorageContext } from '@/server/context';
import type { Pagination } from '@/server/db/pagination';
import { getFirstRow } from '@/server/db/rows';
import { isOnPage, paginateBookings } from '../bookings/listing';
import { bookings, isOnSite, type BookingRow } from '../bookings/tables';
import { isOverstayingAt } from '../capacity/overstays';
import { selectStaffBookings, toGateBooking } from './staffBookings';

const EXPECTED_WITHIN_HOURS = 12;

function isInGateList(list: GateList, now: Date): SQL | undefined {
  if (list === 'overstaying') return isOverstayingAt(now);
  if (list === 'present')
    return and(isOnSite, eq(bookings.status, 'active'), gt(bookings.end, now));
  return and(
    inArray(bookings.status, ['confirmed', 'active']),
    isNull(bookings.checkedInAt),
    lte(bookings.start, addHours(now, EXPECTED_WITHIN_HOURS)),
    gt(bookings.end, now),
  );
}

async function listMatchingBookings(
  { db, clock }: StorageContext,
  pagination: Pagination<BookingRow>,
  where: SQL | undefined,
): Promise<Page<GateBooking>> {
  const rows = await selectStaffBookings(db)
    .where(isOnPage(db, where, pagination))
    .orderBy(...pagination.orderBy);
  return pagination.toPage(rows, (row) => toGateBooking(row, clock.now()));
}

/** Expected trucks are listed by start, and trucks on site by end. */
export function listGateBookings(
  context: StorageContext,
  query: PageQuery & { list: GateList; zoneId?: string },
): Promise<Page<GateBooking>> {
  const isInZone = query.zoneId ? eq(bookings.zoneId, query.zoneId) : undefined;
  const pagination = paginateBookings(query, query.list === 'expected' ? 'start' : 'end', 'asc');
  return listMatchingBookings(
    context,
    pagination,
    and(isInGateList(query.list, context.clock.now()), isInZone),
  );
}

export async function listOwedBookings(
  context: StorageContext,
  query: PageQuery,
): Promise<Page<GateBooking> & { totalOwedCents: number }> {
  const isOwed = gt(bookings.owedCents, 0);
  const [page, totals] = await Promise.all([
    listMatchingBookings(context, paginateBookings(query, 'start', 'asc'), isOwed),
    context.db
      .select({ owedCents: sum(bookings.owedCents) })
      .from(bookings)
      .where(isOwed),
  ]);
  return { ...page, totalOwedCents: Number(getFirstRow(totals).owedCents) };
}
