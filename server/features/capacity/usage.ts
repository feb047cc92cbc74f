import type { TimeWindow } from '@/contract/rules/portTime';
import type { Queryable } from '@/server/db/connection';
import { getFirstRow } from '@/server/db/rows';
import type { ZoneRow } from '../zones/tables';
import { readLedgerDays } from './ledger';
import { getOverstayHorizon, listOverstayWindows } from './overstays';
import { addToCounts, isWholeDay, splitIntoDaySlices, type DaySlice } from './quarters';

/** A snapshot of one zone's use, valid only for the windows that it was loaded for. */
export interface ZoneUsage {
  zone: ZoneRow;
  /** Quarter-hour counts, overstays included. */
  countsByDay: Map<number, number[]>;
  /** Days that every window covers whole, for which the peak is enough. */
  peaksByDay: Map<number, number>;
}

function listDays(slices: DaySlice[]): number[] {
  return [...new Set(slices.map(({ day }) => day))];
}

async function loadUsages(
  db: Queryable,
  zones: ZoneRow[],
  windows: TimeWindow[],
  now: Date,
  needsCounts: (slice: DaySlice) => boolean,
): Promise<ZoneUsage[]> {
  const horizon = getOverstayHorizon(now);
  const overstays = windows.some(({ start }) => start < horizon)
    ? await listOverstayWindows(db, now)
    : [];
  const slices = windows.flatMap(splitIntoDaySlices);
  const rows = await readLedgerDays(db, {
    zoneIds: zones.map(({ id }) => id),
    days: listDays(slices),
    detailedDays: listDays([
      ...slices.filter(needsCounts),
      ...overstays.flatMap(splitIntoDaySlices),
    ]),
  });

  const usages = new Map<string, ZoneUsage>(
    zones.map((zone) => [zone.id, { zone, countsByDay: new Map(), peaksByDay: new Map() }]),
  );
  for (const { zoneId, days } of rows) {
    const usage = usages.get(zoneId);
    for (const [day, peak, counts] of days) {
      if (counts) usage?.countsByDay.set(day, counts);
      else usage?.peaksByDay.set(day, peak);
    }
  }
  for (const overstay of overstays) {
    const usage = usages.get(overstay.zoneId);
    if (usage) addToCounts(usage.countsByDay, overstay, 1);
  }
  return [...usages.values()];
}

/** Loads the use of each of `zones` during exactly these `windows`. */
export function loadZoneUsages(
  db: Queryable,
  zones: ZoneRow[],
  windows: TimeWindow[],
  now: Date,
): Promise<ZoneUsage[]> {
  return loadUsages(db, zones, windows, now, (slice) => !isWholeDay(slice));
}

/** Loads the use of `zone` during any part of `window`. */
export async function loadDetailedUsage(
  db: Queryable,
  zone: ZoneRow,
  window: TimeWindow,
  now: Date,
): Promise<ZoneUsage> {
  return getFirstRow(await loadUsages(db, [zone], [window], now, () => true));
}

export function getPeakUse(usage: ZoneUsage, window: TimeWindow): number {
  let peak = 0;
  for (const { day, from, to } of splitIntoDaySlices(window)) {
    const counts = usage.countsByDay.get(day);
    peak = counts
      ? Math.max(peak, ...counts.slice(from, to))
      : Math.max(peak, usage.peaksByDay.get(day) ?? 0);
  }
  return peak;
}

export function countFreeSpaces(usage: ZoneUsage, window: TimeWindow): number {
  return Math.max(usage.zone.totalSpaces - getPeakUse(usage, window), 0);
}
