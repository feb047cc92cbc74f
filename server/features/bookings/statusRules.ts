import type { BookingStatus } from '@/contract/bookings';
import { roundUpToQuarterHour } from '../capacity/quarters';
import type { ZoneWindow } from '../capacity/scope';
import type { BookingRow, NewBooking, StoredStatus } from './tables';

export function isPublicStatus(status: StoredStatus): status is BookingStatus {
  return status !== 'held' && status !== 'released' && status !== 'merged';
}

/** Whether the stay is paid for or approved, and has not ended. */
export function isBooked({ status }: Pick<BookingRow, 'status'>): boolean {
  return status === 'confirmed' || status === 'active';
}

/** Whether the booking waits for its payment or for a decision. */
export function isUnconfirmed({ status }: Pick<BookingRow, 'status'>): boolean {
  return status === 'held' || status === 'pending_approval';
}

export function isTruckOnSite(booking: Pick<BookingRow, 'checkedInAt' | 'checkedOutAt'>): boolean {
  return booking.checkedInAt !== null && booking.checkedOutAt === null;
}

/**
 * The window that `booking` holds in the ledger. A truck that leaves early gives up its elapsed
 * time too, so that the space can be booked from the top of the current hour.
 */
export function getLedgerWindow(booking: NewBooking): ZoneWindow | undefined {
  const { zoneId, start, end, checkedInAt } = booking;
  const stayedToEnd = booking.status === 'completed' && !booking.leftEarly;
  if (!isUnconfirmed(booking) && !isBooked(booking) && !stayedToEnd) return undefined;
  // The extended booking already holds the quarter hour in which it ends.
  if (booking.extendsBookingId) return { zoneId, start: roundUpToQuarterHour(start), end };
  return { zoneId, start: checkedInAt && checkedInAt < start ? checkedInAt : start, end };
}
