import type { FieldErrors } from '../errors';
import { DAY_MS, fromWallClockMs, toPortDate, toWallClockMs, type TimeWindow } from './portTime';
import { validateStay, validateStayLength } from './stay';

export const MAX_OCCURRENCES = 52;

export interface Recurrence {
  freq: 'daily' | 'weekly';
  /** Last port date, inclusive, on which an occurrence may start. */
  until: string;
}

const INTERVAL_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };

export type StayPlan =
  | { occurrences: TimeWindow[]; fieldErrors?: undefined }
  | { occurrences?: undefined; fieldErrors: FieldErrors };

function expandSeries(firstStay: TimeWindow, recurrence: Recurrence, timeZone: string): StayPlan {
  const intervalMs = INTERVAL_MS[recurrence.freq];
  const spanMs = Date.parse(recurrence.until) - Date.parse(toPortDate(firstStay.start, timeZone));
  if (spanMs < 0) return { fieldErrors: { 'recurrence.until': 'until_before_start' } };
  const occurrenceCount = Math.floor(spanMs / intervalMs) + 1;
  if (occurrenceCount > MAX_OCCURRENCES) {
    return { fieldErrors: { 'recurrence.until': 'too_many_occurrences' } };
  }

  const wallClockStartMs = toWallClockMs(firstStay.start, timeZone);
  const wallClockEndMs = toWallClockMs(firstStay.end, timeZone);
  const occurrences = [firstStay];
  let previousEnd = firstStay.end;
  for (let index = 1; index < occurrenceCount; index++) {
    const occurrence = {
      start: fromWallClockMs(wallClockStartMs + index * intervalMs, timeZone),
      end: fromWallClockMs(wallClockEndMs + index * intervalMs, timeZone),
    };
    if (occurrence.start < previousEnd) {
      return { fieldErrors: { 'recurrence.freq': 'occurrences_overlap' } };
    }
    // A clock change can shorten one occurrence below the minimum stay.
    const fieldErrors = validateStayLength(occurrence);
    if (fieldErrors) return { fieldErrors };
    occurrences.push(occurrence);
    previousEnd = occurrence.end;
  }
  return { occurrences };
}

/** Validates a single stay or a series at `now` and lists its occurrences. */
export function planStays(
  { start, end, recurrence }: TimeWindow & { recurrence?: Recurrence | null },
  now: Date,
  timeZone: string,
): StayPlan {
  const firstStay = { start, end };
  const fieldErrors = validateStay(firstStay, now, timeZone);
  if (fieldErrors) return { fieldErrors };
  return recurrence ? expandSeries(firstStay, recurrence, timeZone) : { occurrences: [firstStay] };
}
