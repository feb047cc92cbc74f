import type { GateShift } from '../terminals';
import type { Language } from '../users';
import { formatCalendarDate } from './format';
import { addCalendarDays, DAY_MS, toInstant, toPortDate, type TimeWindow } from './portTime';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** More than a week, so that a gate with one weekly shift always has a next opening. */
const LOOKAHEAD_DAYS = 8;
const REFERENCE_SUNDAY = '2023-12-31';

/** The ISO weekday of a `YYYY-MM-DD` date: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function isOvernight({ opens, closes }: Omit<GateShift, 'weekday'>): boolean {
  return closes <= opens;
}

function listShiftsOn(gateHours: readonly GateShift[], weekday: number): GateShift[] {
  return gateHours
    .filter((shift) => shift.weekday === weekday)
    .sort((left, right) => left.opens.localeCompare(right.opens));
}

function listWindowsOn(gateHours: readonly GateShift[], date: string, timeZone: string) {
  return listShiftsOn(gateHours, getWeekday(date)).map((shift) => ({
    start: toInstant(date, shift.opens, timeZone),
    end: toInstant(isOvernight(shift) ? addCalendarDays(date, 1) : date, shift.closes, timeZone),
  }));
}

function getLookaheadEnd(from: Date): Date {
  return new Date(from.getTime() + LOOKAHEAD_DAYS * DAY_MS);
}

/**
 * The open periods of the coming week, in order and starting no earlier than `from`. Shifts that
 * touch or overlap are merged. Null `gateHours` counts as always open.
 */
export function listOpenWindows(
  gateHours: readonly GateShift[] | null,
  from: Date,
  timeZone: string,
): TimeWindow[] {
  if (!gateHours) return [{ start: from, end: getLookaheadEnd(from) }];

  // Yesterday's overnight shift may still be running.
  const firstDate = addCalendarDays(toPortDate(from, timeZone), -1);
  const windows = Array.from({ length: LOOKAHEAD_DAYS + 3 }, (_, dayIndex) => dayIndex)
    .flatMap((dayIndex) => listWindowsOn(gateHours, addCalendarDays(firstDate, dayIndex), timeZone))
    .map(({ start, end }) => ({ start: start < from ? from : start, end }))
    .filter(({ start, end }) => start < end)
    .sort((left, right) => left.start.getTime() - right.start.getTime());

  const merged: TimeWindow[] = [];
  for (const window of windows) {
    const previous = merged.at(-1);
    if (!previous || previous.end < window.start) merged.push(window);
    else if (previous.end < window.end) previous.end = window.end;
  }
  return merged;
}

export interface GateState {
  isOpen: boolean;
  /** Null while open, and for a gate that never opens. */
  opensAt: Date | null;
  /** Null while closed, and for a gate that never closes. */
  closesAt: Date | null;
}

/** `openWindows` is a result of `listOpenWindows` from `now` or later. */
export function getGateState([window]: readonly TimeWindow[], now: Date): GateState {
  if (!window || window.start > now) {
    return { isOpen: false, opensAt: window?.start ?? null, closesAt: null };
  }
  const closesAt = window.end < getLookaheadEnd(now) ? window.end : null;
  return { isOpen: true, opensAt: null, closesAt };
}

export function formatWeekday(weekday: number, language: Language): string {
  const name = formatCalendarDate(addCalendarDays(REFERENCE_SUNDAY, weekday), 'weekday', language);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export interface ScheduleRow {
  weekdays: number[];
  /** Such as `Mon–Thu`. */
  label: string;
  /** Such as `18:00–03:00`. Empty when no shift opens on these days. */
  shifts: string[];
}

function formatShift({ opens, closes }: GateShift): string {
  return `${opens}–${closes === '00:00' ? '24:00' : closes}`;
}

/** The week as rows; consecutive days with equal shifts share a row. */
export function listScheduleRows(
  gateHours: readonly GateShift[],
  language: Language,
): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  for (const weekday of WEEKDAYS) {
    const shifts = [...new Set(listShiftsOn(gateHours, weekday).map(formatShift))];
    const label = formatWeekday(weekday, language);
    const previous = rows.at(-1);
    if (previous?.shifts.join() === shifts.join()) {
      previous.label = `${formatWeekday(weekday - previous.weekdays.length, language)}–${label}`;
      previous.weekdays.push(weekday);
    } else {
      rows.push({ weekdays: [weekday], label, shifts });
    }
  }
  return rows;
}

/** Such as `Mon–Fri 07:00–17:00, 18:00–03:00; Sat 08:00–16:00`. */
export function formatGateHours(gateHours: readonly GateShift[], language: Language): string {
  return listScheduleRows(gateHours, language)
    .filter(({ shifts }) => shifts.length > 0)
    .map(({ label, shifts }) => `${label} ${shifts.join(', ')}`)
    .join('; ');
}
