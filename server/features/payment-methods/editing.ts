import { and, eq, sql } from 'drizzle-orm';
import type { MethodInUseDetails } from '@/contract/paymentMethods';
import type { Database, Transaction } from '@/server/db/connection';
import { lockUser } from '@/server/db/locks';
import { runTransaction } from '@/server/db/transaction';
import { ApiError } from '@/server/http/ApiError';
import { enqueueJobs } from '@/server/jobs/job';
import { removeMethodJob } from '../payments/jobs';
import { listOrdersUsingMethod } from '../payments/removeMethod';
import { isOpenEntry, waitlistEntries } from '../waitlist/tables';
import { getSavedMethod, listSavedMethods } from './savedMethods';
import { paymentMethods, type PaymentMethodRow } from './tables';

/** Two statements, because the unique index on the default is checked row by row. */
async function moveDefault(tx: Transaction, { id, userId }: PaymentMethodRow): Promise<void> {
  await tx
    .update(paymentMethods)
    .set({ isDefault: false })
    .where(eq(paymentMethods.userId, userId));
  await tx.update(paymentMethods).set({ isDefault: true }).where(eq(paymentMethods.id, id));
}

export function setDefaultMethod(
  db: Database,
  userId: string,
  methodId: string,
): Promise<PaymentMethodRow> {
  return runTransaction(db, async (tx) => {
    lockUser(tx, userId);
    const method = await getSavedMethod(tx, userId, methodId);
    await moveDefault(tx, method);
    return { ...method, isDefault: true };
  });
}

async function assertMethodUnused(
  tx: Transaction,
  { id, userId, providerRef }: PaymentMethodRow,
): Promise<void> {
  const orderNos = await listOrdersUsingMethod(tx, userId, providerRef);
  const entries = await tx
    .select({ id: waitlistEntries.id })
    .from(waitlistEntries)
    .where(
      and(
        eq(waitlistEntries.userId, userId),
        isOpenEntry,
        sql`${waitlistEntries.autoBook} ->> 'methodId' = ${id}`,
      ),
    );
  if (orderNos.length === 0 && entries.length === 0) return;

  const details: MethodInUseDetails = {
    orderNos,
    waitlistEntryIds: entries.map((entry) => entry.id),
  };
  const steps = [
    ...orderNos.map((orderNo) => `withdraw request ${orderNo}`),
    ...details.waitlistEntryIds.map((entryId) => `leave waitlist entry ${entryId}`),
  ];
  throw new ApiError('method_in_use', `The method is in use; first ${steps.join(', ')}`, {
    details,
  });
}

/** When the default is removed, the newest remaining method replaces it. */
export function removeSavedMethod(db: Database, userId: string, methodId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    lockUser(tx, userId);
    const method = await getSavedMethod(tx, userId, methodId);
    await assertMethodUnused(tx, method);
    await tx.delete(paymentMethods).where(eq(paymentMethods.id, method.id));
    await enqueueJobs(tx, removeMethodJob, [{ userId, methodRef: method.providerRef }]);
    const newestMethod = (await listSavedMethods(tx, userId)).at(-1);
    if (method.isDefault && newestMethod) await moveDefault(tx, newestMethod);
  });
}
