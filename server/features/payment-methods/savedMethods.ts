import { and, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '@/server/db/connection';
import { getFirstRow } from '@/server/db/rows';
import { requireFound } from '@/server/http/ApiError';
import { paymentMethods, type PaymentMethodRow } from './tables';

/** Oldest first. */
export function listSavedMethods(db: Queryable, userId: string): Promise<PaymentMethodRow[]> {
  return db
    .select()
    .from(paymentMethods)
    .where(eq(paymentMethods.userId, userId))
    .orderBy(paymentMethods.sequence);
}

export async function getSavedMethod(
  db: Queryable,
  userId: string,
  methodId: string,
): Promise<PaymentMethodRow> {
  const [method] = await db
    .select()
    .from(paymentMethods)
    .where(and(eq(paymentMethods.id, methodId), eq(paymentMethods.userId, userId)));
  return requireFound(method, 'Payment method');
}

/** Stores a method; the user's first becomes the default. The caller holds the user lock. */
export async function insertSavedMethod(
  tx: Transaction,
  method: Omit<typeof paymentMethods.$inferInsert, 'isDefault'>,
): Promise<PaymentMethodRow> {
  const savedMethods = await listSavedMethods(tx, method.userId);
  // The processor returns its existing reference when a customer saves the same card again.
  const duplicate = savedMethods.find(({ providerRef }) => providerRef === method.providerRef);
  if (duplicate) return duplicate;
  return getFirstRow(
    await tx
      .insert(paymentMethods)
      .values({ ...method, isDefault: savedMethods.length === 0 })
      .returning(),
  );
}
