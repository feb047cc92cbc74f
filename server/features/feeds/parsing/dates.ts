import { utc } from '@date-fns/utc';
import { parse } from 'date-fns/parse';
import type { DateOrder } from '../mapping';

/** UTC midnight of a written date under each order; NaN where the date does not exist. */
export interface DateReadings extends Record<DateOrder, number> {
  /** Whether the spelling leaves the order open. True even for 03/03/2026. */
  dependsOnOrder?: boolean;
}

// date-fns reads a two-digit year as the one nearest to this date: 1970 to 2069.
const REFERENCE_DATE = new Date('2020-01-01T00:00:00Z');

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b/i;

/** A shape of date, then its date-fns formats when the month or the day comes first. */
const DATE_SHAPES: [RegExp, string, string?][] = [
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d{4} \d+ \d+$/, 'yyyy M d'],
  [/^\d{4} [a-z]{3,} \d+$/i, 'yyyy MMMM d'],
  [/^\d+ \d+ \d{4}$/, 'M d yyyy', 'd M yyyy'],
  [/^\d+ \d+ \d\d$/, 'M d yy', 'd M yy'],
  [/^\d+ [a-z]{3,} \d{4}$/i, 'd MMMM yyyy'],
  [/^\d+ [a-z]{3,} \d\d$/i, 'd MMMM yy'],
  [/^[a-z]{3,} \d+ \d{4}$/i, 'MMMM d yyyy'],
  [/^[a-z]{3,} \d+ \d\d$/i, 'MMMM d yy'],
];

export function parseDate(text: string): DateReadings {
  const parts = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/\bsept\b/i, 'Sep')
    .match(/\d+|[^\d\s,./-]+/g);
  const normalized = parts?.join(' ') ?? '';
  const shape = DATE_SHAPES.find(([pattern]) => pattern.test(normalized));
  if (!shape) return { 'month-first': NaN, 'day-first': NaN };
  const [, monthFirstFormat, dayFirstFormat = monthFirstFormat] = shape;
  const parseAs = (format: string) =>
    parse(normalized, format, REFERENCE_DATE, { in: utc }).getTime();
  return {
    'month-first': parseAs(monthFirstFormat),
    'day-first': parseAs(dayFirstFormat),
    dependsOnOrder: monthFirstFormat !== dayFirstFormat,
  };
}

/** The only order under which the date exists, as for 17/08/2026. */
export function getImpliedOrder(readings: DateReadings): DateOrder | undefined {
  const isMonthFirst = !Number.isNaN(readings['month-first']);
  const isDayFirst = !Number.isNaN(readings['day-first']);
  if (isMonthFirst === isDayFirst) return undefined;
  return isMonthFirst ? 'month-first' : 'day-first';
}
