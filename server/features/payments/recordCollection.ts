import { HOUR_MS } from '@/contract/rules/portTime';
import { notifyOwner } from '../bookings/bookingNotices';
import { mergeExtension } from '../bookings/extensionHolds';
import type { BookingRecord } from '../bookings/queries';
import { applyBookingEvent } from '../bookings/stateMachine';
import { isUnconfirmed } from '../bookings/statusRules';
import type { CapacityScope } from '../capacity/scope';
import { lockCoveredBookings, releaseHeldBookings, type CoveredBooking } from './coveredBookings';
import { HOLD_EXPIRED_REFUSAL } from './recordFailure';
import { updatePayment } from './records';
import { createRefund } from './refunds';
import type { PaymentRow } from './tables';

/** Booking id to the cents of its share that bought something. */
type AppliedCents = Map<string, number>;

function buildReceiptExtras({ id, amountCents }: PaymentRow) {
  return { amountCents, receiptPaymentId: amountCents > 0 ? id : undefined };
}

async function confirmStays(
  scope: CapacityScope,
  payment: PaymentRow,
  open: BookingRecord[],
): Promise<AppliedCents> {
  const isRequest = open.some(({ status }) => status === 'pending_approval');
  const changes = { paymentId: payment.id };
  const confirmed = await applyBookingEvent(scope, open, isRequest ? 'approved' : 'confirmed', {
    changes,
  });
  await notifyOwner(
    scope,
    isRequest ? 'request_approved' : 'booking_confirmed',
    confirmed,
    buildReceiptExtras(payment),
  );
  return new Map(confirmed.map(({ id, totalCents }) => [id, totalCents]));
}

async function confirmExtension(
  scope: CapacityScope,
  payment: PaymentRow,
  [extension]: BookingRecord[],
): Promise<AppliedCents> {
  const parent =
    extension?.extendsBookingId &&
    (await mergeExtension(scope, extension, extension.extendsBookingId));
  if (!parent) return new Map();
  await notifyOwner(scope, 'booking_extended', [parent], buildReceiptExtras(payment));
  return new Map([[extension.id, extension.totalCents]]);
}

async function repayDebts(
  scope: CapacityScope,
  payment: PaymentRow,
  covered: CoveredBooking[],
): Promise<AppliedCents> {
  const debtors = covered.filter(({ owedCents }) => owedCents > 0);
  const applied: AppliedCents = new Map();
  for (const booking of debtors) {
    const repaidCents = Math.min(booking.owedCents, booking.shareCents);
    const changes = { owedCents: booking.owedCents - repaidCents, paymentId: payment.id };
    await applyBookingEvent(scope, [booking], 'repaid', { changes });
    applied.set(booking.id, repaidCents);
  }
  await notifyOwner(scope, 'payment_received', debtors, buildReceiptExtras(payment));
  return applied;
}

function applyCollectedMoney(
  scope: CapacityScope,
  payment: PaymentRow,
  covered: CoveredBooking[],
): Promise<AppliedCents> {
  if (payment.purpose === 'repayment') return repayDebts(scope, payment, covered);
  const open = covered.filter((booking) => isUnconfirmed(booking) && booking.end > scope.now);
  return payment.purpose === 'extension'
    ? confirmExtension(scope, payment, open)
    : confirmStays(scope, payment, open);
}

/**
 * Records that money was taken. Each share buys its booking if that is still possible and is
 * refunded otherwise, so money taken always ends as a booking or a refund.
 */
export async function recordCollection(
  scope: CapacityScope,
  payment: PaymentRow,
  status: 'processing' | 'succeeded',
): Promise<PaymentRow> {
  const { tx, now } = scope;
  const covered = await lockCoveredBookings(scope, payment);
  const applied = await applyCollectedMoney(scope, payment, covered);
  await releaseHeldBookings(
    scope,
    covered.filter(({ id }) => !applied.has(id)),
  );

  const outcome = payment.outcome ?? (applied.size > 0 ? 'completed' : 'refused');
  const collected = await updatePayment(tx, payment, {
    status,
    outcome,
    refusal: outcome === 'refused' ? HOLD_EXPIRED_REFUSAL : null,
    operation: null,
    chargedAt: now,
    // A debit is polled until it settles, in case its webhook is lost.
    nextCheckAt: status === 'processing' ? new Date(now.getTime() + HOUR_MS) : null,
  });
  const unusedParts = covered.map(({ id, shareCents }) => ({
    bookingId: id,
    amountCents: shareCents - (applied.get(id) ?? 0),
  }));
  return createRefund(scope, collected, unusedParts);
}
