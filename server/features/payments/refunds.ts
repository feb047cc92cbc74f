import { and, eq, gt, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { MINUTE_MS } from '@/contract/rules/portTime';
import type { Queryable, Transaction } from '@/server/db/connection';
import { getFirstRow, groupRows, sumRows } from '@/server/db/rows';
import { enqueueJobs } from '@/server/jobs/job';
import { bookings } from '../bookings/tables';
import type { CapacityScope } from '../capacity/scope';
import { sendRefundJob } from './jobs';
import { createProcessorId } from './processorIds';
import { getPayment, updatePayment } from './records';
import {
  payments,
  paymentShares,
  refunds,
  refundShares,
  type PaymentRow,
  type RefundRow,
} from './tables';

export interface RefundPart {
  bookingId: string;
  amountCents: number;
}

/** What each collected payment still holds for each of `targets`. */
export function listRefundableShares(
  db: Queryable,
  targets: { id: string }[],
): Promise<(RefundPart & { paymentId: string })[]> {
  return db
    .select({
      paymentId: paymentShares.paymentId,
      bookingId: paymentShares.bookingId,
      amountCents: sql<number>`${paymentShares.amountCents} - ${paymentShares.refundedCents}`,
    })
    .from(paymentShares)
    .innerJoin(payments, eq(payments.id, paymentShares.paymentId))
    .where(
      and(
        inArray(
          paymentShares.bookingId,
          targets.map(({ id }) => id),
        ),
        gt(paymentShares.amountCents, paymentShares.refundedCents),
        isNotNull(payments.chargedAt),
        isNull(payments.returnedAt),
      ),
    );
}

/** Adds (`sign` 1) or removes (`sign` -1) the parts of `refund` in its payment's shares. */
async function adjustRefundedShares(
  tx: Transaction,
  refund: RefundRow,
  sign: 1 | -1,
): Promise<void> {
  await tx
    .update(paymentShares)
    .set({
      refundedCents: sql`${paymentShares.refundedCents} + ${sign} * ${refundShares.amountCents}`,
    })
    .from(refundShares)
    .where(
      and(
        eq(refundShares.refundId, refund.id),
        eq(paymentShares.paymentId, refund.paymentId),
        eq(paymentShares.bookingId, refundShares.bookingId),
      ),
    );
}

/** Queues the deferred refunds of `payment`, which has settled. */
export async function issueDeferredRefunds(
  { tx, now }: CapacityScope,
  payment: PaymentRow,
): Promise<PaymentRow> {
  if (payment.deferredRefundCents === 0) return payment;
  const issued = await tx
    .update(refunds)
    .set({ status: 'pending', issuedAt: now, nextCheckAt: new Date(now.getTime() + 2 * MINUTE_MS) })
    .where(and(eq(refunds.paymentId, payment.id), eq(refunds.status, 'deferred')))
    .returning({ refundId: refunds.id });
  await enqueueJobs(tx, sendRefundJob, issued);
  return updatePayment(tx, payment, {
    refundedCents: payment.refundedCents + payment.deferredRefundCents,
    deferredRefundCents: 0,
  });
}

/** Records one refund of `parts`. It is issued now, or when a `processing` debit settles. */
export async function createRefund(
  scope: CapacityScope,
  payment: PaymentRow,
  parts: RefundPart[],
): Promise<PaymentRow> {
  const { tx, now } = scope;
  const amountCents = sumRows(parts, (part) => part.amountCents);
  if (amountCents === 0) return payment;
  const refund = getFirstRow(
    await tx
      .insert(refunds)
      .values({
        paymentId: payment.id,
        userId: payment.userId,
        amountCents,
        status: 'deferred',
        processorRefundId: createProcessorId('ref'),
        createdAt: now,
      })
      .returning(),
  );
  await tx.insert(refundShares).values(
    parts
      .filter((part) => part.amountCents > 0)
      .map((part) => ({
        refundId: refund.id,
        bookingId: part.bookingId,
        amountCents: part.amountCents,
      })),
  );
  await adjustRefundedShares(tx, refund, 1);
  const updated = updatePayment(tx, payment, {
    deferredRefundCents: payment.deferredRefundCents + amountCents,
  });
  return payment.status === 'succeeded' ? issueDeferredRefunds(scope, updated) : updated;
}

/** Refunds everything collected for `targets`, and returns the amount. */
export async function refundBookings(
  scope: CapacityScope,
  targets: { id: string }[],
): Promise<number> {
  const shares = await listRefundableShares(scope.tx, targets);
  for (const [paymentId, parts] of groupRows(shares, (share) => share.paymentId)) {
    await createRefund(scope, await getPayment(scope.tx, paymentId), parts);
  }
  return sumRows(shares, ({ amountCents }) => amountCents);
}

/** Whether a returned debit has a refund that may still be cancelled, which would reduce the debt. */
export async function isDebtProvisional(
  db: Queryable,
  orderPayments: PaymentRow[],
): Promise<boolean> {
  const returnedIds = orderPayments.filter(({ returnedAt }) => returnedAt).map(({ id }) => id);
  const isPending = and(inArray(refunds.paymentId, returnedIds), eq(refunds.status, 'pending'));
  return (await db.$count(refunds, isPending)) > 0;
}

/** Cancels an unpaid refund of a returned debit, and reduces the debt by the same amount. */
export async function cancelRefund(
  tx: Transaction,
  payment: PaymentRow,
  refund: RefundRow,
): Promise<PaymentRow> {
  await tx
    .update(refunds)
    .set({ status: 'cancelled', nextCheckAt: null })
    .where(eq(refunds.id, refund.id));
  await adjustRefundedShares(tx, refund, -1);
  await tx
    .update(bookings)
    .set({ owedCents: sql`greatest(${bookings.owedCents} - ${refundShares.amountCents}, 0)` })
    .from(refundShares)
    .where(and(eq(refundShares.refundId, refund.id), eq(bookings.id, refundShares.bookingId)));
  const column = refund.status === 'deferred' ? 'deferredRefundCents' : 'refundedCents';
  return updatePayment(tx, payment, { [column]: payment[column] - refund.amountCents });
}
