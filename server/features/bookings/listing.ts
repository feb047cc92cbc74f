import { and, eq, inArray, like, not, or, sql, type SQL } from 'drizzle-orm';
import type { Booking, BookingTab } from '@/contract/bookings';
import type { Page, PageQuery } from '@/contract/primitives';
import { toSearchText } from '@/contract/rules/searchText';
import type { Queryable } from '@/server/db/connection';
import { paginateByTime, type Pagination } from '@/server/db/pagination';
import { selectBookings } from './queries';
import { bookings, isOnSite, isVisibleBooking, type BookingRow } from './tables';
import { toBooking } from './views';

const hasEnded = inArray(bookings.status, ['completed', 'cancelled']);
// The subquery reads a small index. Inline, the planner would scan all of the user's bookings.
const overstayIds = sql`array(select ${bookings.id} from ${bookings} where ${and(hasEnded, isOnSite)})`;

// An overstaying truck stays under Active until it checks out, so that its driver sees the warning.
const TAB_CONDITIONS: Record<BookingTab, SQL | undefined> = {
  active: or(eq(bookings.status, 'active'), sql`${bookings.id} = any(${overstayIds})`),
  upcoming: eq(bookings.status, 'confirmed'),
  past: and(hasEnded, not(isOnSite)),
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
  const rows = await selectBookings(db)
    .where(isOnPage(db, where, pagination))
    .orderBy(...pagination.orderBy);
  return pagination.toPage(rows, toBooking);
}
