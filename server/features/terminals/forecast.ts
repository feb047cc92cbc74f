import { getWeekday } from '@/contract/rules/gateHours';
import {
  DAY_MS,
  getPortHourStart,
  HOUR_MS,
  QUARTER_HOUR_MS,
  toPortDate,
  toPortTime,
  type TimeWindow,
} from '@/contract/rules/portTime';
import type { Forecast, ForecastHour } from '@/contract/terminals';

const MIN_SAMPLE_DAYS = 4;
const MIN_COMPARED_HOURS = 2;

/** The mean of wait plus turn time during one past port-clock hour. */
export interface HourlyTotal {
  hourStart: Date;
  totalMin: number;
}

function getWeekPosition(hourStart: Date, timeZone: string) {
  const weekday = getWeekday(toPortDate(hourStart, timeZone));
  return { weekday, isWeekend: weekday > 5, time: toPortTime(hourStart, timeZone) };
}

type Sample = ReturnType<typeof getWeekPosition> & { totalMin: number };

/** The start of each hour with at least 15 open minutes, for 24 hours from the first of them. */
function listOpenHourStarts(openWindows: readonly TimeWindow[], timeZone: string): Date[] {
  const [firstWindow] = openWindows;
  if (!firstWindow) return [];
  const firstHourMs = getPortHourStart(firstWindow.start, timeZone).getTime();
  const starts: Date[] = [];
  for (let hourMs = firstHourMs; hourMs < firstHourMs + DAY_MS; hourMs += HOUR_MS) {
    const overlap = openWindows
      .map(({ start, end }) => ({
        startMs: Math.max(start.getTime(), hourMs),
        endMs: Math.min(end.getTime(), hourMs + HOUR_MS),
      }))
      .find(({ startMs, endMs }) => endMs - startMs >= QUARTER_HOUR_MS);
    if (overlap) starts.push(new Date(overlap.startMs));
  }
  return starts;
}

/** The same hour of the same weekday or, with too few of those, of all weekdays or weekend days. */
function selectSortedTotals(samples: readonly Sample[], start: Date, timeZone: string): number[] {
  const { weekday, isWeekend, time } = getWeekPosition(getPortHourStart(start, timeZone), timeZone);
  const similar = samples.filter(
    (sample) => sample.time === time && sample.isWeekend === isWeekend,
  );
  const sameWeekday = similar.filter((sample) => sample.weekday === weekday);
  const selected = [sameWeekday, similar].find((group) => group.length >= MIN_SAMPLE_DAYS) ?? [];
  return selected.map((sample) => sample.totalMin).sort((left, right) => left - right);
}

/** Nearest rank. Interpolation would understate the 90th percentile of a few samples. */
function getPercentile(sortedValues: readonly number[], percent: number): number | null {
  return sortedValues[Math.ceil((sortedValues.length * percent) / 100) - 1] ?? null;
}

function findBestStart(hours: readonly ForecastHour[]): string | null {
  const ranked = hours
    .flatMap(({ start, typicalMin, slowMin }) =>
      typicalMin === null || slowMin === null ? [] : [{ start, typicalMin, slowMin }],
    )
    .sort((left, right) => left.typicalMin - right.typicalMin || left.slowMin - right.slowMin);
  return ranked.length < MIN_COMPARED_HOURS ? null : (ranked[0]?.start ?? null);
}

export function buildForecast(
  history: readonly HourlyTotal[],
  openWindows: readonly TimeWindow[],
  now: Date,
  timeZone: string,
): Forecast {
  const samples = history.map(({ hourStart, totalMin }) => ({
    ...getWeekPosition(hourStart, timeZone),
    totalMin,
  }));
  const hours = listOpenHourStarts(openWindows, timeZone).map((start) => {
    const totals = selectSortedTotals(samples, start, timeZone);
    return {
      // The current hour keeps one start, so that the response does not change each minute.
      start: (start > now ? start : getPortHourStart(now, timeZone)).toISOString(),
      typicalMin: getPercentile(totals, 50),
      slowMin: getPercentile(totals, 90),
    };
  });
  return { hours, bestStart: findBestStart(hours) };
}
