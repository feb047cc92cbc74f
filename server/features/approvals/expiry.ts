import { and, eq, lte } from 'drizzle-orm';
import type { StorageContext } from '@/server/context';
import { lockUser } from '@/server/db/locks';
import { notifyOwner } from '../bookings/bookingNotices';
import { isInCheckout, lockBookings } from '../bookings/queries';
import { applyBookingEvent } from '../bookings/stateMachine';
import { bookings } from '../bookings/tables';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import { releaseRequestPayments } from '../payments/requestPayments';

/**
 * Expires each booking that is still pending at its start. The later stays of a series remain
 * pending. Returns the number of requests affected.
 */
export async function expireDueRequests(context: StorageContext): Promise<number> {
  const isDue = and(
    eq(bookings.status, 'pending_approval'),
    lte(bookings.start, context.clock.now()),
  );
  const { userId, orderNo, checkoutId } = bookings;
  const requests = await context.db
    .selectDistinct({ userId, orderNo, checkoutId })
    .from(bookings)
    .where(isDue);
  for (const request of requests) {
    await runCapacityTransaction(context, async (scope) => {
      lockUser(scope.tx, request.userId);
      const dueBookings = await lockBookings(scope.tx, and(isInCheckout(request), isDue));
      notifyOwner(scope, 'request_expired', applyBookingEvent(scope, dueBookings, 'expired'));
      await releaseRequestPayments(scope, request);
    });
  }
  return requests.length;
}
