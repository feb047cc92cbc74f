import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Language } from '../users';
import { toPortDate, toWallClockMs } from './portTime';

export interface DisplayLocale {
  language: Language;
  timeZone: string;
}

const DATE_LOCALES = { en: enUS, es };

const PATTERNS = {
  time: { en: 'HH:mm', es: 'HH:mm' },
  weekday: { en: 'EEE', es: 'EEE' },
  monthDay: { en: 'MMM d', es: 'd MMM' },
  date: { en: 'EEE, MMM d', es: 'EEE d MMM' },
  dateTime: { en: 'EEE, MMM d, HH:mm', es: 'EEE d MMM, HH:mm' },
  fullDate: { en: 'MMM d, yyyy', es: 'd MMM yyyy' },
  fullDateTime: { en: 'MMM d, yyyy, HH:mm', es: 'd MMM yyyy, HH:mm' },
  month: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
};

export type DateStyle = keyof typeof PATTERNS;

function formatWallClock(wallClockMs: number, style: DateStyle, language: Language): string {
  return format(new UTCDate(wallClockMs), PATTERNS[style][language], {
    locale: DATE_LOCALES[language],
  });
}

/** Formats `instant` in port time. */
export function formatInstant(
  instant: Date | string,
  style: DateStyle,
  locale: DisplayLocale,
): string {
  return formatWallClock(toWallClockMs(new Date(instant), locale.timeZone), style, locale.language);
}

/** Formats a `YYYY-MM-DD` date. */
export function formatCalendarDate(date: string, style: DateStyle, language: Language): string {
  return formatWallClock(Date.parse(date), style, language);
}

/** Formats a stay in port time, and omits the end date when it equals the start date. */
export function formatStay(
  stay: { start: Date | string; end: Date | string },
  locale: DisplayLocale,
): string {
  const start = new Date(stay.start);
  const end = new Date(stay.end);
  const isSameDate = toPortDate(start, locale.timeZone) === toPortDate(end, locale.timeZone);
  const endText = formatInstant(end, isSameDate ? 'time' : 'dateTime', locale);
  return `${formatInstant(start, 'dateTime', locale)} – ${endText}`;
}

// US Spanish writes dollar amounts as US English does.
const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatCents(cents: number): string {
  return DOLLAR_FORMAT.format(cents / 100);
}
