import { and, eq, gt, gte, lte, type SQL } from 'drizzle-orm';
import type { CancelScope } from '@/contract/bookings';
import type { StorageContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import type { CapacityScope } from '../capacity/scope';
import { refundBookings } from '../payments/refunds';
import { releaseRequestPayments } from '../payments/requestPayments';
import { recordStaffAction } from '../staff-actions/recordStaffAction';
import { notifyOwner } from './bookingNotices';
import { endOpenExtensions } from './extensionHolds';
import {
  isInCheckout,
  lockAnyBooking,
  lockBookings,
  lockOwnBooking,
  type BookingRecord,
} from './queries';
import { applyBookingEvent } from './stateMachine';
import { isBooked } from './statusRules';
import { bookings, type BookingRow } from './tables';

export interface Cancellation {
  cancelled: BookingRecord[];
  refundCents: number;
}

export function isCancellable({ status, cancelDeadline }: BookingRow, now: Date): boolean {
  return status === 'pending_approval' || (status === 'confirmed' && now <= cancelDeadline);
}

/** Matches every booking that a cancellation of `booking` can include, whatever its scope. */
export function isCancellableWith(booking: BookingRow): SQL | undefined {
  return and(
    isInCheckout(booking),
    gte(bookings.start, booking.start),
    eq(bookings.status, booking.status),
  );
}

/** `candidates` match `isCancellableWith(booking)`. */
export function filterByCancelScope<Row extends Pick<BookingRow, 'id' | 'seriesId'>>(
  candidates: Row[],
  booking: BookingRow,
  cancelScope: CancelScope,
): Row[] {
  if (cancelScope === 'fleet') return candidates;
  if (cancelScope === 'later' && booking.seriesId) {
    return candidates.filter(({ seriesId }) => seriesId === booking.seriesId);
  }
  return candidates.filter(({ id }) => id === booking.id);
}

const NOTICE_KINDS = {
  cancelled: 'booking_cancelled',
  cancelled_by_staff: 'booking_cancelled_by_staff',
  cancelled_unpaid: 'booking_cancelled_unpaid',
} as const;

async function cancelAndRefund(
  scope: CapacityScope,
  targets: BookingRecord[],
  event: keyof typeof NOTICE_KINDS,
  reason?: string,
): Promise<Cancellation> {
  const cancelled = applyBookingEvent(scope, targets, event, {
    changes: { owedCents: 0 },
    note: reason,
  });
  await endOpenExtensions(scope, cancelled);
  const refundCents = await refundBookings(scope, cancelled);
  notifyOwner(scope, NOTICE_KINDS[event], cancelled, { amountCents: refundCents, reason });
  return { cancelled, refundCents };
}

export function cancelOwnBooking(
  context: StorageContext,
  userId: string,
  bookingId: string,
  cancelScope: CancelScope,
): Promise<Cancellation> {
  return runCapacityTransaction(context, async (scope) => {
    const booking = await lockOwnBooking(scope.tx, userId, bookingId);
    if (isBooked(booking) && !isCancellable(booking, scope.now)) {
      throw new ApiError('cancel_window_closed', 'Cancellation window closed');
    }
    const candidates =
      cancelScope === 'one' ? [booking] : await lockBookings(scope.tx, isCancellableWith(booking));
    const targets = filterByCancelScope(candidates, booking, cancelScope);
    if (booking.status !== 'pending_approval') return cancelAndRefund(scope, targets, 'cancelled');

    const cancelled = applyBookingEvent(scope, targets, 'withdrawn');
    await releaseRequestPayments(scope, booking);
    return { cancelled, refundCents: 0 };
  });
}

export function cancelBookingAsStaff(
  context: StorageContext,
  staffId: string,
  bookingId: string,
  reason: string,
): Promise<Cancellation> {
  return runCapacityTransaction(context, async (scope) => {
    const booking = await lockAnyBooking(scope.tx, bookingId);
    await recordStaffAction(scope.tx, {
      staffId,
      action: 'booking_cancelled',
      subjectId: booking.id,
      subjectLabel: booking.orderNo,
      note: reason,
      at: scope.now,
    });
    return cancelAndRefund(scope, [booking], 'cancelled_by_staff', reason);
  });
}

/** Cancels the stays that are still unpaid at their start after a returned debit. */
export async function cancelUnpaidStays(context: StorageContext): Promise<void> {
  const dueStays = await context.db
    .select({ id: bookings.id, userId: bookings.userId })
    .from(bookings)
    .where(
      and(
        gt(bookings.owedCents, 0),
        eq(bookings.status, 'confirmed'),
        lte(bookings.start, context.clock.now()),
      ),
    );
  for (const { id, userId } of dueStays) {
    await runCapacityTransaction(context, async (scope) => {
      const booking = await lockOwnBooking(scope.tx, userId, id);
      if (booking.status === 'confirmed' && booking.owedCents > 0) {
        await cancelAndRefund(scope, [booking], 'cancelled_unpaid');
      }
    });
  }
}
