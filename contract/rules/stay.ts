import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { FieldErrors } from '../errors';
import { DAY_MS, getPortHourStart, HOUR_MS, type TimeWindow } from './portTime';

export const MAX_STAY_DAYS = 30;
export const MAX_ADVANCE_DAYS = 730;

export function validateStayLength({ start, end }: TimeWindow): FieldErrors | undefined {
  const durationMs = end.getTime() - start.getTime();
  if (durationMs < HOUR_MS) return { end: 'stay_too_short' };
  if (durationMs > MAX_STAY_DAYS * DAY_MS) return { end: 'stay_too_long' };
  return undefined;
}

/** Returns the field errors of a stay that cannot be booked at `now`, otherwise undefined. */
export function validateStay(
  stay: TimeWindow,
  now: Date,
  timeZone: string,
): FieldErrors | undefined {
  if (stay.start < now && stay.start < getPortHourStart(now, timeZone)) {
    return { start: 'start_in_past' };
  }
  if (stay.start.getTime() - now.getTime() > MAX_ADVANCE_DAYS * DAY_MS) {
    return { start: 'start_too_far' };
  }
  return validateStayLength(stay);
}

/** The first instant at which a stay that begins at `start` can no longer be booked. */
export function getBookingCutoff(start: Date, timeZone: string): Date {
  return addHours(getPortHourStart(start, timeZone), 1);
}

/** The last instant, inclusive, at which a booking can be cancelled. */
export function getCancelDeadline(start: Date, cancelWindowHours: number): Date {
  return subHours(start, cancelWindowHours);
}
