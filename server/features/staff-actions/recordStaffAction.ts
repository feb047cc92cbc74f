import type { Transaction } from '@/server/db/connection';
import { staffActions } from './tables';

/** Call in the transaction that makes the change, so that neither exists without the other. */
export async function recordStaffAction(
  tx: Transaction,
  action: typeof staffActions.$inferInsert,
): Promise<void> {
  await tx.insert(staffActions).values(action);
}
