import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '@/server/db/connection';
import { requireFound } from '@/server/http/ApiError';
import type { CapacityScope } from '../capacity/scope';
import { waitlistEntries, type WaitlistRow } from './tables';

export async function lockOwnEntry(
  tx: Transaction,
  userId: string,
  entryId: string,
): Promise<WaitlistRow> {
  const [entry] = await tx
    .select()
    .from(waitlistEntries)
    .where(and(eq(waitlistEntries.id, entryId), eq(waitlistEntries.userId, userId)))
    .for('update');
  return requireFound(entry, 'Waitlist entry');
}

/** Changes locked `entries` and keeps the ledger in step: only an offered entry holds a space. */
export async function setEntryStatus(
  { tx, now, ledgerChanges }: CapacityScope,
  entries: WaitlistRow[],
  status: WaitlistRow['status'],
  bookingId: string | null = null,
): Promise<void> {
  if (entries.length === 0) return;
  await tx
    .update(waitlistEntries)
    .set({ status, bookingId, updatedAt: now })
    .where(
      inArray(
        waitlistEntries.id,
        entries.map(({ id }) => id),
      ),
    );
  for (const { offeredZoneId: zoneId, start, end, status: previousStatus } of entries) {
    if (!zoneId) continue;
    if (previousStatus === 'offered') ledgerChanges.push({ zoneId, start, end, spaces: -1 });
    if (status === 'offered') ledgerChanges.push({ zoneId, start, end, spaces: 1 });
  }
}
