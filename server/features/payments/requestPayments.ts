import { and, eq, notInArray } from 'drizzle-orm';
import type { Queryable } from '@/server/db/connection';
import { getFirstRow, sumRows } from '@/server/db/rows';
import { enqueueJobs } from '@/server/jobs/job';
import { isInCheckout } from '../bookings/queries';
import { bookings, isUnconfirmedBooking, type BookingRow } from '../bookings/tables';
import type { CapacityScope } from '../capacity/scope';
import { reconcilePaymentJob, removeMethodJob } from './jobs';
import { createProcessorId } from './processorIds';
import {
  buildOperationColumns,
  insertShares,
  isPaymentInFlight,
  listOrderPayments,
  toFullShare,
  updatePayment,
} from './records';
import { payments, paymentShares, type PaymentRow } from './tables';

type CheckoutKey = Pick<BookingRow, 'orderNo' | 'checkoutId'>;

export async function listRequestPayments(
  db: Queryable,
  { orderNo, checkoutId }: CheckoutKey,
): Promise<PaymentRow[]> {
  return (await listOrderPayments(db, orderNo)).filter(
    (payment) => payment.checkoutId === checkoutId,
  );
}

/** Marks an authorization as voided, and queues the processor call. */
export async function voidAuthorization(
  { tx, now }: CapacityScope,
  payment: PaymentRow,
): Promise<PaymentRow> {
  // An ACH consent or a zero amount has nothing at the processor to void.
  if (!payment.processorPaymentId) return updatePayment(tx, payment, { status: 'voided' });
  await enqueueJobs(tx, reconcilePaymentJob, [{ paymentId: payment.id }]);
  return updatePayment(tx, payment, { status: 'voided', ...buildOperationColumns('void', now) });
}

/** Once no booking of a request is open, voids its authorization and drops unsaved methods. */
export async function releaseRequestPayments(
  scope: CapacityScope,
  checkout: CheckoutKey,
): Promise<void> {
  const { tx } = scope;
  const isOpen = and(isInCheckout(checkout), isUnconfirmedBooking);
  if ((await tx.$count(bookings, isOpen)) > 0) return;

  for (const payment of await listRequestPayments(tx, checkout)) {
    // Recording the result of that call comes back here.
    if (isPaymentInFlight(payment)) continue;
    if (payment.status === 'authorized') await voidAuthorization(scope, payment);
    if (payment.methodRetention === 'temporary' && payment.methodRef) {
      await enqueueJobs(tx, removeMethodJob, [
        { userId: payment.userId, methodRef: payment.methodRef },
      ]);
      updatePayment(tx, payment, { methodRef: null });
    }
  }
}

/** Records a new charge for `pending` to the method of `previous`, which can no longer be captured. */
export async function prepareRecharge(
  { tx, now }: CapacityScope,
  previous: PaymentRow,
  pending: BookingRow[],
): Promise<PaymentRow> {
  const rows = await tx
    .insert(payments)
    .values({
      userId: previous.userId,
      orderNo: previous.orderNo,
      checkoutId: previous.checkoutId,
      bookingId: previous.bookingId,
      purpose: previous.purpose,
      isRequest: true,
      status: 'pending',
      ...buildOperationColumns('charge', now),
      processorPaymentId: createProcessorId('pay'),
      amountCents: sumRows(pending, ({ totalCents }) => totalCents),
      methodType: previous.methodType,
      methodLabel: previous.methodLabel,
      methodLast4: previous.methodLast4,
      methodRef: previous.methodRef,
      consent: previous.consent,
      createdAt: now,
    })
    .returning();
  const payment = getFirstRow(rows);
  insertShares(tx, payment.id, pending.map(toFullShare));
  return payment;
}

/** Records the call that collects an approved request. Withdrawn and expired stays are left out. */
export async function prepareCollection(
  scope: CapacityScope,
  payment: PaymentRow,
  pending: BookingRow[],
): Promise<PaymentRow> {
  if (payment.status !== 'authorized') return prepareRecharge(scope, payment, pending);

  const { tx, now } = scope;
  const pendingIds = pending.map(({ id }) => id);
  await tx
    .delete(paymentShares)
    .where(
      and(eq(paymentShares.paymentId, payment.id), notInArray(paymentShares.bookingId, pendingIds)),
    );
  // ACH has no authorization, so its debit is a new payment at the processor.
  const isAch = payment.methodType === 'ach';
  return updatePayment(tx, payment, {
    ...buildOperationColumns(isAch ? 'charge' : 'capture', now),
    processorPaymentId: isAch ? createProcessorId('pay') : payment.processorPaymentId,
    amountCents: sumRows(pending, ({ totalCents }) => totalCents),
  });
}
