import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Booking, BookingStatus, BookingTab } from '@/contract/bookings';
import type { Page, PageQuery } from '@/contract/primitives';
import { toSearchText } from '@/contract/rules/searchText';
import type { Queryable } from '@/server/db/connection';
import { paginateByTime } from '@/server/db/pagination';
import { selectBookings } from './queries';
import { bookings, isVisibleBooking, type BookingRow } from './tables';
import { toBooking } from './views';

const TAB_STATUSES: Record<BookingTab, BookingStatus[]> = {
  active: ['active'],
  upcoming: ['confirmed'],
  past: ['completed', 'cancelled'],
  requests: ['pending_approval', 'rejected', 'expired'],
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

function matchesSearch(search: string): SQL {
  const searchText = toSearchText(search);
  if (searchText === '') return sql`false`;
  const codes = sql`lower(${bookings.plate} || ' ' || replace(${bookings.orderNo}, '-', ''))`;
  return sql`strpos(${codes} || ' ' || ${bookings.searchText}, ${searchText}) > 0`;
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
  const rows = await selectBookings(db)
    .where(
      and(
        eq(bookings.userId, userId),
        tab ? inArray(bookings.status, TAB_STATUSES[tab]) : isVisibleBooking,
        search ? matchesSearch(search) : undefined,
        pagination.where,
      ),
    )
    .orderBy(...pagination.orderBy)
    .limit(pagination.limit);
  return pagination.toPage(rows, toBooking);
}
