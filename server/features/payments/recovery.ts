import { and, eq, lte, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { WebhookSubject } from '@/server/adapters/paymentProcessor';
import type { StorageContext } from '@/server/context';
import type { Transaction } from '@/server/db/connection';
import { runTransaction } from '@/server/db/transaction';
import { enqueueJobs } from '@/server/jobs/job';
import { reconcilePaymentJob, sendRefundJob } from './jobs';
import { payments, refunds } from './tables';

/** Backs off by half the time since `startedAt`: at least 15 seconds, at most 6 hours. */
function getNextCheckTime(startedAt: AnyColumn, now: Date): SQL {
  const delay = sql`least(greatest((${now}::timestamptz - ${startedAt}) / 2, interval '15 seconds'), interval '6 hours')`;
  return sql`${now}::timestamptz + ${delay}`;
}

// The next check is scheduled before the job runs, so a job that fails or is lost is repeated.

async function queuePaymentChecks(tx: Transaction, where: SQL, now: Date): Promise<void> {
  const rows = await tx
    .update(payments)
    .set({ nextCheckAt: getNextCheckTime(payments.operationStartedAt, now) })
    .where(where)
    .returning({ paymentId: payments.id });
  await enqueueJobs(tx, reconcilePaymentJob, rows);
}

async function queueRefundChecks(tx: Transaction, where: SQL, now: Date): Promise<void> {
  const rows = await tx
    .update(refunds)
    .set({ nextCheckAt: getNextCheckTime(refunds.issuedAt, now) })
    .where(and(where, eq(refunds.status, 'pending')))
    .returning({ refundId: refunds.id });
  await enqueueJobs(tx, sendRefundJob, rows);
}

/** Queues a lookup of each payment and refund whose outcome is still unknown. */
export function queueDuePaymentChecks({ db, clock }: StorageContext): Promise<void> {
  const now = clock.now();
  return runTransaction(db, async (tx) => {
    await queuePaymentChecks(tx, lte(payments.nextCheckAt, now), now);
    await queueRefundChecks(tx, lte(refunds.nextCheckAt, now), now);
  });
}

/** A webhook only triggers a lookup, so a duplicate or late one changes nothing. */
export function queueWebhookChecks(
  { db, clock }: StorageContext,
  { paymentId, refundId }: WebhookSubject,
): Promise<void> {
  const now = clock.now();
  return runTransaction(db, async (tx) => {
    if (paymentId) await queuePaymentChecks(tx, eq(payments.processorPaymentId, paymentId), now);
    if (refundId) await queueRefundChecks(tx, eq(refunds.processorRefundId, refundId), now);
  });
}
