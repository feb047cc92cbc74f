import { and, eq, gt } from 'drizzle-orm';
import type { CheckoutResult } from '@/contract/checkout';
import type { PaymentInput } from '@/contract/paymentInput';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { sumRows } from '@/server/db/rows';
import { ApiError } from '@/server/http/ApiError';
import { findBookings, getOwnBooking, isInCheckout } from '../bookings/queries';
import { bookings, type BookingRow } from '../bookings/tables';
import {
  insertShares,
  isPaymentInFlight,
  listOrderPayments,
  toFullShare,
  type NewShare,
} from '../payments/records';
import { isDebtProvisional } from '../payments/refunds';
import type { PaymentRow } from '../payments/tables';
import { hashRequest, runAttempt, type Payer } from './attempts';
import { preparePayment } from './preparePayment';

function toDebtShare(booking: BookingRow): NewShare {
  const { owedCents, taxCents, totalCents } = booking;
  return {
    ...toFullShare(booking),
    amountCents: owedCents,
    taxCents: Math.round((owedCents * taxCents) / totalCents),
  };
}

/** The shares of a request that needs another method, or else the debts of the booking's order. */
async function listDueShares(db: Queryable, booking: BookingRow): Promise<NewShare[]> {
  if (booking.status === 'pending_approval') {
    const where = and(
      isInCheckout(booking),
      eq(bookings.status, 'pending_approval'),
      eq(bookings.needsPaymentMethod, true),
    );
    return (await findBookings(db, where)).map(toFullShare);
  }
  const where = and(eq(bookings.orderNo, booking.orderNo), gt(bookings.owedCents, 0));
  return (await findBookings(db, where)).map(toDebtShare);
}

function getPaymentPurpose(booking: BookingRow): PaymentRow['purpose'] {
  if (booking.status !== 'pending_approval') return 'repayment';
  return booking.extendsBookingId ? 'extension' : 'booking';
}

export async function getAmountDue(db: Queryable, userId: string, bookingId: string) {
  const shares = await listDueShares(db, await getOwnBooking(db, userId, bookingId));
  return {
    totalCents: sumRows(shares, ({ amountCents }) => amountCents),
    bookingCount: shares.length,
  };
}

export function payAmountDue(
  context: ServerContext,
  payer: Payer,
  bookingId: string,
  { payment, quotedTotalCents }: { payment: PaymentInput; quotedTotalCents?: number },
): Promise<CheckoutResult> {
  const attempt = {
    ...payer,
    paymentInput: payment,
    quotedTotalCents,
    requestHash: hashRequest({ bookingId }),
  };
  return runAttempt(context, attempt, async (scope) => {
    const { tx } = scope;
    const booking = await getOwnBooking(tx, payer.userId, bookingId);
    const shares = await listDueShares(tx, booking);
    const [firstShare] = shares;
    if (!firstShare) throw new ApiError('nothing_owed', 'No payment is due for this booking');
    const orderPayments = await listOrderPayments(tx, booking.orderNo);
    if (orderPayments.some(isPaymentInFlight) || (await isDebtProvisional(tx, orderPayments))) {
      throw new ApiError('payment_in_progress', 'Another payment for this order is in progress');
    }

    const prepared = await preparePayment(context, scope, attempt, {
      purpose: getPaymentPurpose(booking),
      isRequest: booking.status === 'pending_approval',
      orderNo: booking.orderNo,
      checkoutId: booking.checkoutId,
      bookingId: firstShare.bookingId,
      amountCents: sumRows(shares, ({ amountCents }) => amountCents),
    });
    insertShares(tx, prepared.payment.id, shares);
    return prepared;
  });
}
