import type { StorageContext } from '@/server/context';
import { lockZoneLedger } from '@/server/db/locks';
import { getFirstRow } from '@/server/db/rows';
import { runTransaction } from '@/server/db/transaction';
import { offerFreeSpaces } from '../waitlist/offers';
import { getZone, lockZone } from '../zones/queries';
import { addLedgerDeltas, createZoneFullError } from './ledger';
import { getOverstayHorizon } from './overstays';
import { addToCounts, listPositiveWindows } from './quarters';
import type { CapacityScope } from './scope';
import { getPeakUse, loadZoneUsages } from './usage';

/** The ledger's CHECK does not see overstays, which count only until the overstay horizon. */
async function assertFitsBesideOverstays(
  { tx, now }: CapacityScope,
  zoneId: string,
  deltasByDay: Map<number, number[]>,
): Promise<void> {
  const horizon = getOverstayHorizon(now);
  const windows = listPositiveWindows(deltasByDay).filter(({ start }) => start < horizon);
  if (windows.length === 0) return;
  const zone = await getZone(tx, zoneId);
  const usage = getFirstRow(await loadZoneUsages(tx, [zone], windows, now));
  if (windows.some((window) => getPeakUse(usage, window) > zone.totalSpaces))
    throw createZoneFullError();
}

async function applyZoneChanges(scope: CapacityScope, zoneId: string): Promise<void> {
  const changes = scope.ledgerChanges.filter((change) => change.zoneId === zoneId);
  const deltasByDay = new Map<number, number[]>();
  for (const change of changes) addToCounts(deltasByDay, change, change.spaces);

  // Changes often cancel out, as when an offer becomes a booking. Those need no lock.
  const deltas = [...deltasByDay.values()];
  const takesSpace = deltas.some((counts) => counts.some((count) => count > 0));
  const freesSpace = deltas.some((counts) => counts.some((count) => count < 0));
  const freedWindows = [
    ...scope.freedWindows.filter((window) => window.zoneId === zoneId),
    ...(freesSpace ? changes.filter(({ spaces }) => spaces < 0) : []),
  ];
  if (!takesSpace && freedWindows.length === 0) return;

  // Work that takes a space has already locked the zone.
  if (!takesSpace) await lockZone(scope.tx, zoneId);
  if (takesSpace || freesSpace) addLedgerDeltas(scope.tx, zoneId, deltasByDay);
  else lockZoneLedger(scope.tx, zoneId);
  await assertFitsBesideOverstays(scope, zoneId, deltasByDay);
  if (freedWindows.length > 0) await offerFreeSpaces(scope, zoneId, freedWindows);
}

/**
 * Runs `work`, then writes the net of its ledger changes and offers any freed space to the
 * waitlist, all in one transaction. Writing last keeps each zone locked only briefly.
 * Rejects with `zone_full` when the changes do not fit.
 */
export function runCapacityTransaction<Result>(
  { db, clock }: StorageContext,
  work: (scope: CapacityScope) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    const scope: CapacityScope = { tx, now: clock.now(), ledgerChanges: [], freedWindows: [] };
    const result = await work(scope);
    const zoneIds = new Set(
      [...scope.ledgerChanges, ...scope.freedWindows].map(({ zoneId }) => zoneId),
    );
    for (const zoneId of [...zoneIds].sort()) await applyZoneChanges(scope, zoneId);
    return result;
  });
}
