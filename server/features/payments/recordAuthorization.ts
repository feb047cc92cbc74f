import { notifyOwner, notifyStaffOf } from '../bookings/bookingNotices';
import { applyBookingEvent } from '../bookings/stateMachine';
import { isUnconfirmed } from '../bookings/statusRules';
import type { CapacityScope } from '../capacity/scope';
import { lockCoveredBookings } from './coveredBookings';
import { HOLD_EXPIRED_REFUSAL } from './recordFailure';
import { updatePayment } from './records';
import { voidAuthorization } from './requestPayments';
import type { PaymentRow } from './tables';

/** Records a card hold or an ACH consent, for a new request or one that needed another method. */
export async function recordAuthorization(
  scope: CapacityScope,
  payment: PaymentRow,
): Promise<PaymentRow> {
  const open = (await lockCoveredBookings(scope, payment)).filter(isUnconfirmed);
  const isUsable = open.length > 0 && payment.outcome === null;
  const authorized = updatePayment(scope.tx, payment, {
    status: 'authorized',
    outcome: isUsable ? 'completed' : 'refused',
    refusal: isUsable ? null : HOLD_EXPIRED_REFUSAL,
    operation: null,
    nextCheckAt: null,
    // A later webhook for the zero-amount setup must not read as the debit.
    processorPaymentId: payment.operation === 'save_method' ? null : payment.processorPaymentId,
  });
  if (!isUsable) return voidAuthorization(scope, authorized);

  const isNewRequest = open.some(({ status }) => status === 'held');
  const changes = { paymentId: payment.id, needsPaymentMethod: false };
  const pending = applyBookingEvent(scope, open, isNewRequest ? 'requested' : 'repaid', {
    changes,
  });
  notifyOwner(scope, 'request_received', pending, { amountCents: payment.amountCents });
  await notifyStaffOf(scope, 'staff_request_received', pending);
  return authorized;
}
