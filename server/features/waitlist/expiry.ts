import { and, eq, gt, inArray, lte, or } from 'drizzle-orm';
import type { StorageContext } from '@/server/context';
import { runInBatches, SWEEP_BATCH_SIZE } from '@/server/jobs/job';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import type { CapacityScope } from '../capacity/scope';
import { createNotices } from '../notices/createNotices';
import { listZones } from '../zones/catalog';
import { findZoneMismatch } from '../zones/eligibility';
import type { ZoneRow } from '../zones/tables';
import { buildEntryNotice } from './entryNotices';
import { setEntryStatus } from './entryStatus';
import { isOpenEntry, waitlistEntries, type WaitlistRow } from './tables';

async function expireEntries(scope: CapacityScope, entries: WaitlistRow[]): Promise<void> {
  if (entries.length === 0) return;
  await setEntryStatus(scope, entries, 'expired');
  const zones = await listZones(scope.tx);
  const notices = entries.map((entry) => {
    const offeredZone = zones.find(({ id }) => id === entry.offeredZoneId);
    return buildEntryNotice('waitlist_expired', entry, offeredZone);
  });
  createNotices(scope, notices);
}

/** Expires unclaimed offers and entries that can no longer be booked. Returns their count. */
export function expireDueEntries(context: StorageContext): Promise<number> {
  return runInBatches(() =>
    runCapacityTransaction(context, async (scope) => {
      const entries = await scope.tx
        .select()
        .from(waitlistEntries)
        .where(and(isOpenEntry, lte(waitlistEntries.expiresAt, scope.now)))
        .orderBy(waitlistEntries.sequence)
        .limit(SWEEP_BATCH_SIZE)
        .for('update');
      await expireEntries(scope, entries);
      return entries.length;
    }),
  );
}

/** Expires the entries tied to `zone` that it can no longer serve after an edit. */
export async function expireMismatchedEntries(scope: CapacityScope, zone: ZoneRow): Promise<void> {
  const { tx, now } = scope;
  const isTiedToZone = and(
    isOpenEntry,
    or(eq(waitlistEntries.zoneId, zone.id), eq(waitlistEntries.offeredZoneId, zone.id)),
  );
  const entries = await tx.select().from(waitlistEntries).where(isTiedToZone);
  const mismatchedIds = entries
    .filter((entry) => findZoneMismatch(zone, entry, now))
    .map(({ id }) => id);
  // Ending an offer locks its entry and then waits for the zone, so no other entry is locked here.
  const mismatched = await tx
    .select()
    .from(waitlistEntries)
    .where(
      and(
        isTiedToZone,
        inArray(waitlistEntries.id, mismatchedIds),
        gt(waitlistEntries.expiresAt, now),
      ),
    )
    .for('update');
  await expireEntries(scope, mismatched);
}
