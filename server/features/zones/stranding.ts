import { and, eq, or } from 'drizzle-orm';
import type { TimeWindow } from '@/contract/rules/portTime';
import type { StrandedDetails } from '@/contract/zones';
import type { Queryable } from '@/server/db/connection';
import { ApiError } from '@/server/http/ApiError';
import {
  bookings,
  holdsSpaceNumber,
  isLiveBooking,
  isOnSite,
  type BookingRow,
} from '../bookings/tables';
import { getPeakUse, type ZoneUsage } from '../capacity/usage';

const MAX_LISTED_BOOKINGS = 100;

/** The bookings that hold a space in the zone now or later. */
export function listBookingsInZone(db: Queryable, zoneId: string): Promise<BookingRow[]> {
  return db
    .select()
    .from(bookings)
    .where(and(eq(bookings.zoneId, zoneId), or(isLiveBooking, isOnSite)))
    .orderBy(bookings.start, bookings.id);
}

export function listNumberedBookings(db: Queryable, zoneId: string): Promise<BookingRow[]> {
  return db
    .select()
    .from(bookings)
    .where(and(eq(bookings.zoneId, zoneId), holdsSpaceNumber));
}

/** Whether use exceeds `spaceCount` at some time that `booking` and `window` share. */
export function isOverCapacity(
  booking: BookingRow,
  usage: ZoneUsage,
  window: TimeWindow,
  spaceCount: number,
): boolean {
  const start = booking.start > window.start ? booking.start : window.start;
  const end = booking.end < window.end ? booking.end : window.end;
  return start < end && getPeakUse(usage, { start, end }) > spaceCount;
}

/** `stranded` is empty when only closures, offers or overstays need the spaces. */
export function createStrandedError(stranded: BookingRow[]): ApiError {
  const details: StrandedDetails = {
    bookingCount: stranded.length,
    bookings: stranded.slice(0, MAX_LISTED_BOOKINGS).map(({ id, orderNo, plate, start, end }) => ({
      id,
      orderNo,
      plate,
      start: start.toISOString(),
      end: end.toISOString(),
    })),
  };
  const message = `The change removes spaces that are in use (bookings affected: ${stranded.length})`;
  return new ApiError('bookings_stranded', message, { details });
}
