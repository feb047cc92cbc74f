import { HOUR_MS, MINUTE_MS, getPortHourStart, toWallClockMs } from '@/contract/rules/portTime';
import { TREND_HOURS } from '@/contract/terminals';

const MIN_GAP_MS = 20 * MINUTE_MS;
const MAX_GAP_MS = 90 * MINUTE_MS;
const GAP_INTERVAL_RATIO = 2.5;
const TIME_TICK_MS = 3 * HOUR_MS;
const VALUE_STEP_COUNT = 3;

export interface TrendPoint {
  timeMs: number;
  minutes: number;
}

/** Feeds report at different rates, so the length of a gap follows the median interval. */
function getGapThresholdMs(points: readonly TrendPoint[]): number {
  const intervals = points
    .slice(1)
    .map((point, index) => point.timeMs - (points[index]?.timeMs ?? 0))
    .sort((left, right) => left - right);
  const medianMs = intervals[Math.floor(intervals.length / 2)] ?? 0;
  return Math.min(MAX_GAP_MS, Math.max(MIN_GAP_MS, medianMs * GAP_INTERVAL_RATIO));
}

/** Splits `points` into continuous runs, and lists the gaps between `startMs` and `endMs`. */
export function splitAtGaps(points: readonly TrendPoint[], startMs: number, endMs: number) {
  const thresholdMs = getGapThresholdMs(points);
  const runs: [TrendPoint, ...TrendPoint[]][] = [];
  const gaps: { startMs: number; endMs: number }[] = [];
  let previousMs = startMs;
  for (const point of points) {
    const isAfterGap = point.timeMs - previousMs > thresholdMs;
    const currentRun = runs.at(-1);
    if (isAfterGap) gaps.push({ startMs: previousMs, endMs: point.timeMs });
    if (currentRun && !isAfterGap) currentRun.push(point);
    else runs.push([point]);
    previousMs = point.timeMs;
  }
  if (endMs - previousMs > thresholdMs) gaps.push({ startMs: previousMs, endMs });
  return { runs, gaps };
}

/** Multiples of ten from zero to at least `maxMinutes`. */
export function listValueTicks(maxMinutes: number): number[] {
  const step = Math.max(1, Math.ceil(maxMinutes / VALUE_STEP_COUNT / 10)) * 10;
  return Array.from({ length: VALUE_STEP_COUNT + 1 }, (_, index) => index * step);
}

/** Every third port-clock hour of the trend that ends at `end`. */
export function listTimeTicks(end: Date, timeZone: string): Date[] {
  const lastHourMs = getPortHourStart(end, timeZone).getTime();
  return Array.from(
    { length: TREND_HOURS },
    (_, index) => new Date(lastHourMs - index * HOUR_MS),
  ).filter((hour) => toWallClockMs(hour, timeZone) % TIME_TICK_MS === 0);
}
