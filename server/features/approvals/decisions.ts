import { and, eq } from 'drizzle-orm';
import type { CheckoutResult } from '@/contract/checkout';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/connection';
import { lockUser } from '@/server/db/locks';
import { getFirstRow } from '@/server/db/rows';
import { ApiError, requireFound } from '@/server/http/ApiError';
import { notifyOwner } from '../bookings/bookingNotices';
import { isInCheckout, lockBookings, type BookingRecord } from '../bookings/queries';
import { applyBookingEvent } from '../bookings/stateMachine';
import { bookings } from '../bookings/tables';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import { createPendingError, createRefusalError, getCheckoutResult } from '../checkout/results';
import { executePayment } from '../payments/operations';
import { PROCESSOR_ERROR_REFUSAL } from '../payments/recordFailure';
import { getPayment, isPaymentInFlight } from '../payments/records';
import {
  listRequestPayments,
  prepareCollection,
  releaseRequestPayments,
} from '../payments/requestPayments';
import { recordStaffAction } from '../staff-actions/recordStaffAction';
import { expireDueRequests } from './expiry';

/** Locks the pending bookings of the request that includes `bookingId`. The first decision wins. */
async function lockUndecidedRequest(tx: Transaction, bookingId: string): Promise<BookingRecord[]> {
  const [row] = await tx.select().from(bookings).where(eq(bookings.id, bookingId));
  const booking = requireFound(row, 'Request');
  lockUser(tx, booking.userId);
  const pending = await lockBookings(
    tx,
    and(isInCheckout(booking), eq(bookings.status, 'pending_approval')),
  );
  const operation = (await listRequestPayments(tx, booking)).find(isPaymentInFlight)?.operation;
  if (pending.length === 0 || operation === 'capture' || operation === 'charge') {
    throw new ApiError('already_decided', 'The request is no longer pending');
  }
  if (operation)
    throw new ApiError('payment_in_progress', 'The user is changing the payment method');
  return pending;
}

export async function approveRequest(
  context: ServerContext,
  staffId: string,
  bookingId: string,
): Promise<CheckoutResult> {
  await expireDueRequests(context);
  const prepared = await runCapacityTransaction(context, async (scope) => {
    const pending = await lockUndecidedRequest(scope.tx, bookingId);
    const { paymentId, orderNo } = getFirstRow(pending);
    await recordStaffAction(scope.tx, {
      staffId,
      action: 'request_approved',
      subjectId: bookingId,
      subjectLabel: orderNo,
      at: scope.now,
    });
    return prepareCollection(scope, await getPayment(scope.tx, paymentId), pending);
  });

  const payment = await executePayment(context, prepared);
  if (isPaymentInFlight(payment)) throw createPendingError();
  if (!payment.chargedAt) throw createRefusalError(payment.refusal ?? PROCESSOR_ERROR_REFUSAL);
  return getCheckoutResult(context.db, payment);
}

export function rejectRequest(
  context: ServerContext,
  staffId: string,
  bookingId: string,
  reason: string,
): Promise<CheckoutResult> {
  return runCapacityTransaction(context, async (scope) => {
    const { tx, now } = scope;
    const pending = await lockUndecidedRequest(tx, bookingId);
    const first = getFirstRow(pending);
    const rejected = applyBookingEvent(scope, pending, 'rejected', {
      changes: { rejectReason: reason },
      note: reason,
    });
    await releaseRequestPayments(scope, first);
    notifyOwner(scope, 'request_rejected', rejected, { reason });
    await recordStaffAction(tx, {
      staffId,
      action: 'request_rejected',
      subjectId: bookingId,
      subjectLabel: first.orderNo,
      note: reason,
      at: now,
    });
    return getCheckoutResult(tx, await getPayment(tx, first.paymentId));
  });
}
