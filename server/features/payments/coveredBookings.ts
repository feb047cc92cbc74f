import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '@/server/db/connection';
import { lockBookings, type BookingRecord } from '../bookings/queries';
import { applyBookingEvent } from '../bookings/stateMachine';
import { bookings } from '../bookings/tables';
import type { CapacityScope } from '../capacity/scope';
import { lockOwnEntry, setEntryStatus } from '../waitlist/entryStatus';
import { paymentShares, type PaymentRow } from './tables';

/** Matches the bookings in which the payment has a share. */
export function isCoveredBy(db: Queryable, paymentId: string): SQL {
  return inArray(
    bookings.id,
    db
      .select({ id: paymentShares.bookingId })
      .from(paymentShares)
      .where(eq(paymentShares.paymentId, paymentId)),
  );
}

export async function lockCoveredBookings(
  { tx }: CapacityScope,
  payment: PaymentRow,
): Promise<BookingRecord[]> {
  return lockBookings(tx, isCoveredBy(tx, payment.id));
}

/** Releases those of `covered` that are held. A claimed waitlist offer stands again. */
export async function releaseHeldBookings(
  scope: CapacityScope,
  covered: BookingRecord[],
): Promise<void> {
  const held = covered.filter(({ status }) => status === 'held');
  await applyBookingEvent(scope, held, 'released');
  for (const { userId, waitlistEntryId } of held) {
    if (!waitlistEntryId) continue;
    await setEntryStatus(scope, [await lockOwnEntry(scope.tx, userId, waitlistEntryId)], 'offered');
  }
}
