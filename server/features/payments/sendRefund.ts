import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '@/server/context';
import { lockUser } from '@/server/db/locks';
import { runTransaction } from '@/server/db/transaction';
import { createProcessorId } from './processorIds';
import { getPayment } from './records';
import { cancelRefund } from './refunds';
import { refunds } from './tables';

/** Moves a pending refund one step toward settlement. Recovery calls it until none is left. */
export async function sendRefund(
  { db, payments: processor, logger }: ServerContext,
  { refundId }: { refundId: string },
): Promise<void> {
  const isPending = and(eq(refunds.id, refundId), eq(refunds.status, 'pending'));
  const [refund] = await db.select().from(refunds).where(isPending);
  if (!refund) return;
  const { processorPaymentId, returnedAt } = await getPayment(db, refund.paymentId);
  if (!processorPaymentId) throw new Error(`Payment ${refund.paymentId} has no processor id`);

  let result = await processor.findRefund(refund.processorRefundId);
  if (!result && !returnedAt) {
    result = await processor.refundPayment({
      refundId: refund.processorRefundId,
      paymentId: processorPaymentId,
      amountCents: refund.amountCents,
    });
  }
  if (result?.status === 'pending') return;

  await runTransaction(db, async (tx) => {
    lockUser(tx, refund.userId);
    // A concurrent run may already have recorded this result.
    const isUnchanged = and(isPending, eq(refunds.processorRefundId, refund.processorRefundId));
    if ((await tx.$count(refunds, isUnchanged)) === 0) return;

    if (result?.status === 'succeeded') {
      await tx.update(refunds).set({ status: 'succeeded', nextCheckAt: null }).where(isUnchanged);
    } else if (returnedAt) {
      await cancelRefund(tx, await getPayment(tx, refund.paymentId), refund);
    } else {
      logger.error(
        { refundId },
        'The processor refused a refund; it will be retried under a new id',
      );
      await tx
        .update(refunds)
        .set({ processorRefundId: createProcessorId('ref') })
        .where(isUnchanged);
    }
  });
}
