import { and, eq, sql } from 'drizzle-orm';
import type { Refusal } from '@/contract/payments';
import { DAY_MS, MINUTE_MS } from '@/contract/rules/portTime';
import { sumRows } from '@/server/db/rows';
import { notifyOwner, notifyStaffOf } from '../bookings/bookingNotices';
import type { BookingRecord } from '../bookings/queries';
import { applyBookingEvent } from '../bookings/stateMachine';
import { bookings } from '../bookings/tables';
import type { CapacityScope } from '../capacity/scope';
import { lockCoveredBookings, releaseHeldBookings } from './coveredBookings';
import { updatePayment } from './records';
import { cancelRefund } from './refunds';
import { prepareRecharge } from './requestPayments';
import { paymentShares, refunds, type PaymentRow } from './tables';

/** How long a checkout keeps its space while the outcome of its payment is unknown. */
const CHECKOUT_HOLD_MS = 15 * MINUTE_MS;
/** How long a call that the processor never saw is still looked up, in case it arrives late. */
const LATE_ARRIVAL_MS = DAY_MS;

export const HOLD_EXPIRED_REFUSAL: Refusal = {
  kind: 'hold_expired',
  reason: 'The payment was not confirmed in time. Any amount taken is refunded.',
};

export const PROCESSOR_ERROR_REFUSAL: Refusal = {
  kind: 'processor_error',
  reason: 'The payment could not be processed.',
};

function getOperationAgeMs(payment: PaymentRow, now: Date): number {
  return now.getTime() - payment.operationStartedAt.getTime();
}

/** The next lookup of a payment that the processor does not have. */
export function getLateArrivalCheck(payment: PaymentRow, now: Date): Date | null {
  return getOperationAgeMs(payment, now) < LATE_ARRIVAL_MS ? payment.nextCheckAt : null;
}

/** Frees the space of a checkout that has been unresolved for too long. Lookups continue. */
export async function expireUnresolvedHold(
  scope: CapacityScope,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.outcome || getOperationAgeMs(payment, scope.now) < CHECKOUT_HOLD_MS) return payment;
  const covered = await lockCoveredBookings(scope, payment);
  if (!covered.some(({ status }) => status === 'held')) return payment;
  await releaseHeldBookings(scope, covered);
  return updatePayment(scope.tx, payment, { outcome: 'refused', refusal: HOLD_EXPIRED_REFUSAL });
}

/**
 * Records that a call took no money. When that call was a capture, the authorization has lapsed,
 * and the result is a new payment that charges the same method.
 */
export async function recordRefusal(
  scope: CapacityScope,
  payment: PaymentRow,
  refusal: Refusal,
  nextCheckAt: Date | null,
): Promise<PaymentRow> {
  const isLapsed = payment.operation === 'capture';
  const isSetup = payment.operation === 'save_method';
  const refused = updatePayment(scope.tx, payment, {
    status: isLapsed ? 'voided' : 'failed',
    outcome: payment.outcome ?? 'refused',
    refusal,
    operation: null,
    // A setup that arrives late moves no money, and must not read as a debit.
    nextCheckAt: isSetup ? null : nextCheckAt,
    processorPaymentId: isSetup ? null : payment.processorPaymentId,
  });
  const covered = await lockCoveredBookings(scope, payment);
  await releaseHeldBookings(scope, covered);

  const pending = covered.filter(({ status }) => status === 'pending_approval');
  const isApprovalCall = pending.length > 0 && (isLapsed || payment.operation === 'charge');
  if (!isApprovalCall) return refused;
  if (isLapsed) return prepareRecharge(scope, payment, pending);

  applyBookingEvent(scope, pending, 'payment_failed', {
    changes: { needsPaymentMethod: true },
  });
  const extras = {
    amountCents: payment.amountCents,
    reason: refusal.reason,
    refusalKind: refusal.kind,
  };
  notifyOwner(scope, 'request_payment_failed', pending, extras);
  await notifyStaffOf(scope, 'staff_request_payment_failed', pending, extras);
  return refused;
}

/** A released hold is invisible, so one with a debt becomes a cancelled booking that can be paid. */
function recordDebt(scope: CapacityScope, booking: BookingRecord): void {
  const visible =
    booking.status === 'released'
      ? applyBookingEvent(scope, [booking], 'cancelled_unpaid')
      : [booking];
  applyBookingEvent(scope, visible, 'payment_returned', {
    changes: { owedCents: booking.owedCents },
  });
}

/** Records a returned ACH debit. Each share becomes owed, less the refunds that were never issued. */
export async function recordReturn(
  scope: CapacityScope,
  payment: PaymentRow,
  refusal: Refusal,
): Promise<PaymentRow> {
  const { tx, now } = scope;
  let returned = updatePayment(tx, payment, {
    status: 'failed',
    refusal,
    returnedAt: now,
    nextCheckAt: null,
  });

  // Locks the rows in the order that the sweeps use, which the update alone would not.
  await lockCoveredBookings(scope, payment);
  await tx
    .update(bookings)
    .set({ owedCents: sql`${bookings.owedCents} + ${paymentShares.amountCents}` })
    .from(paymentShares)
    .where(and(eq(paymentShares.paymentId, payment.id), eq(paymentShares.bookingId, bookings.id)));

  const deferredRefunds = await tx
    .select()
    .from(refunds)
    .where(and(eq(refunds.paymentId, payment.id), eq(refunds.status, 'deferred')));
  for (const refund of deferredRefunds) returned = await cancelRefund(tx, returned, refund);

  const debtors = (await lockCoveredBookings(scope, payment)).filter(
    ({ owedCents }) => owedCents > 0,
  );
  for (const booking of debtors) recordDebt(scope, booking);
  const amountCents = sumRows(debtors, ({ owedCents }) => owedCents);
  notifyOwner(scope, 'payment_returned', debtors, {
    amountCents,
    reason: refusal.reason,
    refusalKind: refusal.kind,
  });
  return returned;
}
