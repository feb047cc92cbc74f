import type { StorageContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import type { CapacityScope } from '../capacity/scope';
import { endOpenExtensions } from './extensionHolds';
import { lockOwnBooking, type BookingRecord } from './queries';
import { applyBookingEvent, assertEventAllowed } from './stateMachine';
import { isTruckOnSite } from './statusRules';

/** Checks the truck out if it is on site, and ends its stay if that has time left. */
export async function recordDeparture(
  scope: CapacityScope,
  booking: BookingRecord,
): Promise<BookingRecord> {
  let departed = [booking];
  if (isTruckOnSite(booking)) {
    departed = applyBookingEvent(scope, departed, 'checked_out', {
      changes: { checkedOutAt: scope.now },
    });
  }
  if (booking.status === 'active' && booking.end > scope.now) {
    departed = applyBookingEvent(scope, departed, 'left_early', {
      changes: { leftEarly: true },
    });
    await endOpenExtensions(scope, departed);
  }
  return getFirstRow(departed);
}

export function leaveEarly(
  context: StorageContext,
  userId: string,
  bookingId: string,
): Promise<BookingRecord> {
  return runCapacityTransaction(context, async (scope) => {
    const booking = await lockOwnBooking(scope.tx, userId, bookingId);
    assertEventAllowed(booking, 'left_early');
    return recordDeparture(scope, booking);
  });
}
