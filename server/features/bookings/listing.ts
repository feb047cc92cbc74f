import { and, eq, inArray, like, not, or, sql, type SQL } from 'drizzle-orm';
import type { Booking, BookingTab } from '@/contract/bookings';
import type { Page, PageQuery } from '@/contract/primitives';
import { toSearchText } from '@/contract/rules/searchText';
import type { Queryable } from '@/server/db/connection';
import { packColumns } from '@/server/db/packColumns';
import { paginateByTime, type Pagination } from '@/server/db/pagination';
import { zones } from '../zones/tables';
import { bookingRecordColumns } from './queries';
import {
  bookings,
  isEndedBooking,
  isOnSite,
  isOnSiteAfterEnd,
  isVisibleBooking,
  type BookingRow,
} from './tables';
import { toBooking } from './views';

// An overstaying truck stays under Active until it checks out, so that its driver sees the warning.
const TAB_CONDITIONS: Record<BookingTab, SQL | undefined> = {
  active: or(eq(bookings.status, 'active'), isOnSiteAfterEnd),
  upcoming: eq(bookings.status, 'confirmed'),
  past: and(isEndedBooking, not(isOnSite)),
  requests: inArray(bookings.status, ['pending_approval', 'rejected', 'expired']),
};

export function paginateBookings(
  query: PageQuery,
  column: 'start' | 'end',
  direction: 'asc' | 'desc',
) {
  return paginateByTime<BookingRow>(query, {
    time: bookings[column],
    id: bookings.id,
    direction,
    getTime: (booking) => booking[column],
  });
}

/** Matches one page of `where`. The subquery reads only an index, so no skipped row is fetched. */
export function isOnPage(
  db: Queryable,
  where: SQL | undefined,
  pagination: Pagination<BookingRow>,
): SQL {
  const pageIds = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(where, pagination.where))
    .orderBy(...pagination.orderBy)
    .limit(pagination.limit);
  return inArray(bookings.id, pageIds);
}

/** `toSearchText` removes the LIKE wildcards along with all other punctuation. */
function matchesSearch(search: string): SQL | undefined {
  const searchText = toSearchText(search);
  if (searchText === '') return sql`false`;
  const code = searchText.toUpperCase();
  return or(
    like(bookings.plate, `%${code}%`),
    like(bookings.orderNo, `%${code.replace(/^DS/, 'DS-')}%`),
    like(bookings.searchText, `%${searchText}%`),
  );
}

/** Active and upcoming stays come soonest first; other lists come latest first. */
export async function listOwnBookings(
  db: Queryable,
  userId: string,
  query: PageQuery & { tab?: BookingTab; search?: string },
): Promise<Page<Booking>> {
  const { tab, search } = query;
  const pagination = paginateBookings(
    query,
    'start',
    tab === 'active' || tab === 'upcoming' ? 'asc' : 'desc',
  );
  const where = and(
    eq(bookings.userId, userId),
    tab ? TAB_CONDITIONS[tab] : isVisibleBooking,
    search ? matchesSearch(search) : undefined,
  );
  const rows = await db
    .select({ booking: packColumns(bookingRecordColumns) })
    .from(bookings)
    .innerJoin(zones, eq(zones.id, bookings.zoneId))
    .where(isOnPage(db, where, pagination))
    .orderBy(...pagination.orderBy);
  return pagination.toPage(
    rows.map(({ booking }) => booking),
    toBooking,
  );
}
