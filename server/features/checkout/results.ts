import type { CheckoutResult, CheckoutState } from '@/contract/checkout';
import type { Refusal } from '@/contract/payments';
import type { Queryable } from '@/server/db/connection';
import { ApiError } from '@/server/http/ApiError';
import { isPublicStatus } from '../bookings/statusRules';
import { toBooking } from '../bookings/views';
import { listCoveredBookings } from '../payments/coveredBookings';
import type { SettledPayment } from '../payments/recordCollection';
import { PROCESSOR_ERROR_REFUSAL } from '../payments/recordFailure';
import { toPayment } from '../payments/views';

export function createRefusalError(refusal: Refusal): ApiError {
  return new ApiError('payment_refused', refusal.reason, { details: refusal });
}

export function createPendingError(): ApiError {
  return new ApiError('payment_pending', 'The outcome of the payment is not known yet', {
    details: { retryAfterSeconds: 5 },
  });
}

export async function getCheckoutResult(
  db: Queryable,
  payment: SettledPayment,
): Promise<CheckoutResult> {
  const covered = payment.confirmedBookings ?? (await listCoveredBookings(db, payment));
  return {
    bookings: covered.filter(({ status }) => isPublicStatus(status)).map(toBooking),
    payment: toPayment(payment),
  };
}

export async function getCheckoutState(
  db: Queryable,
  payment: SettledPayment,
): Promise<CheckoutState> {
  if (payment.outcome === null) return { status: 'pending' };
  if (payment.outcome === 'refused')
    return { status: 'refused', refusal: payment.refusal ?? PROCESSOR_ERROR_REFUSAL };
  return { status: 'completed', ...(await getCheckoutResult(db, payment)) };
}

export function requireCompleted(state: CheckoutState): CheckoutResult {
  if (state.status === 'pending') throw createPendingError();
  if (state.status === 'refused') throw createRefusalError(state.refusal);
  return { bookings: state.bookings, payment: state.payment };
}
