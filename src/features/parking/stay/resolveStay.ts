import {
  addCalendarDays,
  getPortHourStart,
  HOUR_MS,
  QUARTER_HOUR_MS,
  toInstant,
  toPortDate,
  type TimeWindow,
} from '@/contract/rules/portTime';
import { validateStayLength } from '@/contract/rules/stay';
import type { StayParams } from '@/src/navigation/routes';
import type { StayChoice, StayPreset } from '@/src/store/parkingSearchSlice';
import { getStayPlan } from './stayFields';

const NIGHT = { startTime: '18:00', endTime: '06:00' };
const SHORT_STAY_MS = 3 * HOUR_MS;

function toStayParams({ start, end }: TimeWindow): StayParams {
  return { start: start.toISOString(), end: end.toISOString() };
}

function getQuarterHourStartMs(instant: Date): number {
  return instant.getTime() - (instant.getTime() % QUARTER_HOUR_MS);
}

/** The part of `window` from the next quarter hour on, unless that is too short to book. */
function getRemainingWindow({ start, end }: TimeWindow, now: Date): TimeWindow | undefined {
  const startMs = Math.max(start.getTime(), getQuarterHourStartMs(now) + QUARTER_HOUR_MS);
  const remaining = { start: new Date(startMs), end };
  return validateStayLength(remaining) ? undefined : remaining;
}

function getPresetWindow(preset: StayPreset, now: Date, timeZone: string): TimeWindow {
  const today = toPortDate(now, timeZone);
  const getNight = (dayOffset: number) => ({
    start: toInstant(addCalendarDays(today, dayOffset), NIGHT.startTime, timeZone),
    end: toInstant(addCalendarDays(today, dayOffset + 1), NIGHT.endTime, timeZone),
  });
  // After midnight, "tonight" is still the night that began yesterday.
  const restOfLastNight = getRemainingWindow(getNight(-1), now);

  switch (preset) {
    case 'now': {
      const startMs = getQuarterHourStartMs(now);
      return { start: new Date(startMs), end: new Date(startMs + SHORT_STAY_MS) };
    }
    case 'tonight':
      return restOfLastNight ?? getRemainingWindow(getNight(0), now) ?? getNight(0);
    case 'tomorrowNight':
      return getNight(restOfLastNight ? 0 : 1);
  }
}

/**
 * The stay that `choice` means at `now`. A stay whose start can no longer be booked gives way to
 * its remaining hours or occurrences, and to tonight when none remain.
 */
export function resolveStay(choice: StayChoice, now: Date, timeZone: string): StayParams {
  if (typeof choice === 'string') return toStayParams(getPresetWindow(choice, now, timeZone));

  const start = new Date(choice.start);
  const earliestStart = getPortHourStart(now, timeZone);
  if (start >= earliestStart) return choice;

  const { occurrences = [] } = getStayPlan(choice, start, timeZone);
  const remaining = choice.freq
    ? occurrences.find((occurrence) => occurrence.start >= earliestStart)
    : getRemainingWindow({ start, end: new Date(choice.end) }, now);
  if (!remaining) return resolveStay('tonight', now, timeZone);
  return { ...choice, ...toStayParams(remaining) };
}

/** Every stay of a series, past ones included. A single stay is its own only occurrence. */
export function listOccurrences(stay: StayParams, timeZone: string): StayParams[] {
  const { occurrences = [] } = getStayPlan(stay, new Date(stay.start), timeZone);
  return occurrences.map(toStayParams);
}
