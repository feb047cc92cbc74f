import { sql, type Placeholder } from 'drizzle-orm';
import { HOUR_MS } from '@/contract/rules/portTime';
import type { Queryable } from '@/server/db/connection';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { bookings, isOnSite, type BookingRow } from '../bookings/tables';
import { roundUpToQuarterHour } from './quarters';
import type { ZoneWindow } from './scope';

// An overstay can exceed a zone's size, which the ledger forbids, so it is added on reading.

type OnSiteBooking = Pick<BookingRow, 'zoneId' | 'status' | 'end' | 'checkedInAt' | 'checkedOutAt'>;

/** Nobody knows when an overstaying truck will leave, so it is assumed to stay another hour. */
export function getOverstayHorizon(now: Date): Date {
  return roundUpToQuarterHour(new Date(now.getTime() + HOUR_MS));
}

/** The time for which `booking` takes a space outside the ledger; undefined unless it overstays. */
export function getOverstayWindow(booking: OnSiteBooking, now: Date): ZoneWindow | undefined {
  if (!booking.checkedInAt || booking.checkedOutAt) return undefined;
  const isCancelled = booking.status === 'cancelled';
  if (!isCancelled && booking.end > now) return undefined;
  const start = isCancelled ? booking.checkedInAt : roundUpToQuarterHour(booking.end);
  return { zoneId: booking.zoneId, start, end: getOverstayHorizon(now) };
}

/** The SQL condition for the bookings that have an overstay window. */
export function isOverstayingAt(now: Date | Placeholder) {
  const hasEnded = sql`${bookings.status} in ('active', 'completed') and ${bookings.end} <= ${now}`;
  // Each branch reads one range of an index. With OR, the planner would fetch every parked truck.
  return sql`${bookings.id} = any(array(
    select ${bookings.id} from ${bookings} where ${isOnSite} and ${bookings.status} = 'cancelled'
    union all
    (select ${bookings.id} from ${bookings} where ${isOnSite} and ${hasEnded})))`;
}

const selectOverstays = definePreparedQuery('select_overstays', (db) => {
  const { zoneId, status, end, checkedInAt, checkedOutAt } = bookings;
  return db
    .select({ zoneId, status, end, checkedInAt, checkedOutAt })
    .from(bookings)
    .where(isOverstayingAt(sql.placeholder('now')));
});

export async function listOverstayWindows(db: Queryable, now: Date): Promise<ZoneWindow[]> {
  const rows = await selectOverstays(db).execute({ now });
  return rows.flatMap((row) => getOverstayWindow(row, now) ?? []);
}
