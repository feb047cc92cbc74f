import type { FieldErrorCode } from '@/contract/errors';
import {
  addCalendarDays,
  DAY_MS,
  toInstant,
  toPortDate,
  toPortTime,
} from '@/contract/rules/portTime';
import { planStays, type StayPlan } from '@/contract/rules/series';
import type { StayParams } from '@/src/navigation/routes';

export const STAY_KINDS = ['single', 'range', 'daily', 'weekly'] as const;
type StayKind = (typeof STAY_KINDS)[number];

/** A stay as the editor shows it, in port dates and times. */
export interface StayFields {
  kind: StayKind;
  date: string;
  /** The end date of a range, or the `until` of a series. A single stay ignores it. */
  lastDate: string;
  startTime: string;
  endTime: string;
}

type StayFieldErrors = Partial<Record<keyof StayFields, FieldErrorCode>>;

const DEFAULT_SPAN_DAYS: Record<StayKind, number> = { single: 0, range: 2, daily: 4, weekly: 21 };

/** An end at or before the start means the next day, unless a range names a later end date. */
export function endsNextDay({ kind, date, lastDate, startTime, endTime }: StayFields): boolean {
  return endTime <= startTime && (kind !== 'range' || lastDate === date);
}

export function toStay(fields: StayFields, timeZone: string): StayParams {
  const { kind, date, lastDate, startTime, endTime } = fields;
  const endDate = addCalendarDays(kind === 'range' ? lastDate : date, endsNextDay(fields) ? 1 : 0);
  const start = toInstant(date, startTime, timeZone).toISOString();
  const end = toInstant(endDate, endTime, timeZone).toISOString();
  const isSeries = kind === 'daily' || kind === 'weekly';
  return isSeries ? { start, end, freq: kind, until: lastDate } : { start, end };
}

export function toStayFields(stay: StayParams, timeZone: string): StayFields {
  const start = new Date(stay.start);
  const end = new Date(stay.end);
  const fields: StayFields = {
    kind: stay.freq ?? 'single',
    date: toPortDate(start, timeZone),
    lastDate: stay.until ?? toPortDate(end, timeZone),
    startTime: toPortTime(start, timeZone),
    endTime: toPortTime(end, timeZone),
  };
  const impliedEndDate = addCalendarDays(fields.date, endsNextDay(fields) ? 1 : 0);
  const isRange = !stay.freq && fields.lastDate !== impliedEndDate;
  return isRange ? { ...fields, kind: 'range' } : fields;
}

export function changeKind(fields: StayFields, kind: StayKind): StayFields {
  if (kind === fields.kind) return fields;
  return { ...fields, kind, lastDate: addCalendarDays(fields.date, DEFAULT_SPAN_DAYS[kind]) };
}

/** Moves `lastDate` by the same number of days when `date` would pass it. */
export function changeDate(fields: StayFields, date: string): StayFields {
  if (date <= fields.lastDate) return { ...fields, date };
  const spanDays = Math.max(0, Date.parse(fields.lastDate) - Date.parse(fields.date)) / DAY_MS;
  return { ...fields, date, lastDate: addCalendarDays(date, spanDays) };
}

export function toRecurrence({ freq, until }: StayParams) {
  return freq && until ? { freq, until } : undefined;
}

export function getStayPlan(stay: StayParams, now: Date, timeZone: string): StayPlan {
  const window = { start: new Date(stay.start), end: new Date(stay.end) };
  return planStays({ ...window, recurrence: toRecurrence(stay) }, now, timeZone);
}

/** Applies the server's rules, and keys each error by the field that corrects it. */
export function validateStayFields(
  fields: StayFields,
  now: Date,
  timeZone: string,
): StayFieldErrors | undefined {
  if (fields.kind !== 'single' && fields.lastDate < fields.date) {
    return { lastDate: 'until_before_start' };
  }
  const { fieldErrors } = getStayPlan(toStay(fields, timeZone), now, timeZone);
  if (!fieldErrors) return undefined;
  const { start, end } = fieldErrors;
  if (start)
    return fields.date === toPortDate(now, timeZone) ? { startTime: start } : { date: start };
  if (end === 'stay_too_long') return { lastDate: end };
  return {
    endTime: end ?? fieldErrors['recurrence.freq'],
    lastDate: fieldErrors['recurrence.until'],
  };
}
