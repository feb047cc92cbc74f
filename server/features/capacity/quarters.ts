import { QUARTER_HOUR_MS, type TimeWindow } from '@/contract/rules/portTime';

export const QUARTERS_PER_DAY = 96;

/** The quarter hours `[from, to)` of one UTC day. */
export interface DaySlice {
  day: number;
  from: number;
  to: number;
}

export function roundUpToQuarterHour(instant: Date): Date {
  return new Date(Math.ceil(instant.getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
}

/** Splits the quarter hours that `window` touches by UTC day. */
export function splitIntoDaySlices({ start, end }: TimeWindow): DaySlice[] {
  const firstQuarter = Math.floor(start.getTime() / QUARTER_HOUR_MS);
  const endQuarter = Math.ceil(end.getTime() / QUARTER_HOUR_MS);
  const slices: DaySlice[] = [];
  for (
    let day = Math.floor(firstQuarter / QUARTERS_PER_DAY);
    day * QUARTERS_PER_DAY < endQuarter;
    day++
  ) {
    const offset = day * QUARTERS_PER_DAY;
    slices.push({
      day,
      from: Math.max(firstQuarter - offset, 0),
      to: Math.min(endQuarter - offset, QUARTERS_PER_DAY),
    });
  }
  return slices;
}

export function isWholeDay({ from, to }: DaySlice): boolean {
  return to - from === QUARTERS_PER_DAY;
}

/** Adds `spaces` to each quarter hour of `window` in `countsByDay`, creating missing days. */
export function addToCounts(
  countsByDay: Map<number, number[]>,
  window: TimeWindow,
  spaces: number,
): void {
  for (const { day, from, to } of splitIntoDaySlices(window)) {
    const counts = countsByDay.get(day) ?? new Array<number>(QUARTERS_PER_DAY).fill(0);
    for (let index = from; index < to; index++) counts[index] = (counts[index] ?? 0) + spaces;
    countsByDay.set(day, counts);
  }
}

/** Lists the runs of consecutive quarter hours whose count is above zero. */
export function listPositiveWindows(countsByDay: Map<number, number[]>): TimeWindow[] {
  const windows: TimeWindow[] = [];
  for (const [day, counts] of countsByDay) {
    const toInstant = (index: number) =>
      new Date((day * QUARTERS_PER_DAY + index) * QUARTER_HOUR_MS);
    let runStart = 0;
    for (let index = 0; index <= QUARTERS_PER_DAY; index++) {
      if ((counts[index] ?? 0) > 0) continue;
      if (index > runStart) windows.push({ start: toInstant(runStart), end: toInstant(index) });
      runStart = index + 1;
    }
  }
  return windows;
}
