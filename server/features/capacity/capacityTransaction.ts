import type { TimeWindow } from '@/contract/rules/portTime';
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

/** The ledger's CHECK sees neither overstays nor a size reduced earlier today. */
async function assertExactCapacity(
  { tx, now }: CapacityScope,
  zoneId: string,
  windows: TimeWindow[],
): Promise<void> {
  const zone = await getZone(tx, zoneId);
  const usage = getFirstRow(await loadZoneUsages(tx, [zone], windows, now));
  if (windows.some((window) => getPeakUse(usage, window) > zone.totalSpaces))
    throw createZoneFullError();
}

async function writeDeltas(
  scope: CapacityScope,
  zoneId: string,
  deltasByDay: Map<number, number[]>,
): Promise<void> {
  const { hasLooseBound } = await addLedgerDeltas(scope.tx, zoneId, deltasByDay);
  const horizon = getOverstayHorizon(scope.now);
  const uncheckedWindows = listPositiveWindows(deltasByDay).filter(
    ({ start }) => hasLooseBound || start < horizon,
  );
  if (uncheckedWindows.length > 0) await assertExactCapacity(scope, zoneId, uncheckedWindows);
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
  if (takesSpace || freesSpace) await writeDeltas(scope, zoneId, deltasByDay);
  else lockZoneLedger(scope.tx, zoneId);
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
