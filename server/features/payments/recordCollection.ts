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

export interface SettledPayment extends PaymentRow {
  /** Set when this settlement confirmed every covered booking, so they need not be read again. */
  confirmedBookings?: BookingRecord[];
}

interface Purchase {
  /** Booking id to the cents of its share that bought something. */
  appliedCents: Map<string, number>;
  confirmed?: BookingRecord[];
}

function buildReceiptExtras({ id, amountCents }: PaymentRow) {
  return { amountCents, receiptPaymentId: amountCents > 0 ? id : undefined };
}

function confirmStays(scope: CapacityScope, payment: PaymentRow, open: BookingRecord[]): Purchase {
  const isRequest = open.some(({ status }) => status === 'pending_approval');
  const changes = { paymentId: payment.id };
  const confirmed = applyBookingEvent(scope, open, isRequest ? 'approved' : 'confirmed', {
    changes,
  });
  notifyOwner(
    scope,
    isRequest ? 'request_approved' : 'booking_confirmed',
    confirmed,
    buildReceiptExtras(payment),
  );
  return {
    confirmed,
    appliedCents: new Map(confirmed.map(({ id, totalCents }) => [id, totalCents])),
  };
}

async function confirmExtension(
  scope: CapacityScope,
  payment: PaymentRow,
  [extension]: BookingRecord[],
): Promise<Purchase> {
  const parent =
    extension?.extendsBookingId &&
    (await mergeExtension(scope, extension, extension.extendsBookingId));
  if (!parent) return { appliedCents: new Map() };
  notifyOwner(scope, 'booking_extended', [parent], buildReceiptExtras(payment));
  return { appliedCents: new Map([[extension.id, extension.totalCents]]) };
}

function repayDebts(
  scope: CapacityScope,
  payment: PaymentRow,
  covered: CoveredBooking[],
): Purchase {
  const debtors = covered.filter(({ owedCents }) => owedCents > 0);
  const appliedCents = new Map<string, number>();
  for (const booking of debtors) {
    const repaidCents = Math.min(booking.owedCents, booking.shareCents);
    const changes = { owedCents: booking.owedCents - repaidCents, paymentId: payment.id };
    applyBookingEvent(scope, [booking], 'repaid', { changes });
    appliedCents.set(booking.id, repaidCents);
  }
  notifyOwner(scope, 'payment_received', debtors, buildReceiptExtras(payment));
  return { appliedCents };
}

async function applyCollectedMoney(
  scope: CapacityScope,
  payment: PaymentRow,
  covered: CoveredBooking[],
): Promise<Purchase> {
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
): Promise<SettledPayment> {
  const { tx, now } = scope;
  const covered = await lockCoveredBookings(scope, payment);
  const { appliedCents, confirmed } = await applyCollectedMoney(scope, payment, covered);
  await releaseHeldBookings(
    scope,
    covered.filter(({ id }) => !appliedCents.has(id)),
  );

  const outcome = payment.outcome ?? (appliedCents.size > 0 ? 'completed' : 'refused');
  const collected = updatePayment(tx, payment, {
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
    amountCents: shareCents - (appliedCents.get(id) ?? 0),
  }));
  const settled = await createRefund(scope, collected, unusedParts);
  return confirmed?.length === covered.length
    ? { ...settled, confirmedBookings: confirmed }
    : settled;
}
