import type { TFunction } from 'i18next';
import {
  formatCalendarDate,
  formatCents,
  formatInstant,
  formatStay,
  type DateStyle,
  type DisplayLocale,
} from '@/contract/rules/format';
import { DAY_MS, HOUR_MS, MINUTE_MS, toPortDate, toWallClockMs } from '@/contract/rules/portTime';
import type { UnitSystem } from '@/src/store/settingsSlice';

const KILOMETERS_PER_MILE = 1.609344;

// US Spanish writes numbers as US English does.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

type Instant = Date | string;
type Reading = number | null | undefined;

function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

export function createFormatter(t: TFunction, locale: DisplayLocale, units: UnitSystem) {
  const isMetric = units === 'metric';
  const kilometersPerUnit = isMetric ? 1 : KILOMETERS_PER_MILE;

  /** A missing reading is "No data", never 0. */
  function createReadingFormat(formatValue: (value: number) => string) {
    return (value: Reading) =>
      value === null || value === undefined ? t('common.noData') : formatValue(value);
  }

  /** "45 min", "1 h 30 min", "2 days 3 h". */
  function formatDuration(durationMs: number): string {
    const roundedMs = Math.max(0, Math.round(durationMs / MINUTE_MS)) * MINUTE_MS;
    const days = Math.floor(roundedMs / DAY_MS);
    const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
    const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
    const parts = [
      days > 0 && t('units.days', { count: days }),
      hours > 0 && t('units.hours', { count: hours }),
      (minutes > 0 || roundedMs === 0) && t('units.minutes', { count: minutes }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  return {
    formatCents,
    formatDuration,
    formatNumber: (value: number) => NUMBER_FORMAT.format(value),
    formatInstant: (instant: Instant, style: DateStyle) => formatInstant(instant, style, locale),
    formatStay: (stay: { start: Instant; end: Instant }) => formatStay(stay, locale),

    /** Formats a `YYYY-MM-DD` date. */
    formatDate: (date: string, style: DateStyle = 'date') =>
      formatCalendarDate(date, style, locale.language),

    /** The time alone on the port date of `now`, otherwise the date and the time. */
    formatRecentInstant: (instant: Instant, now: Date) => {
      const { timeZone } = locale;
      const isToday = toPortDate(new Date(instant), timeZone) === toPortDate(now, timeZone);
      return formatInstant(instant, isToday ? 'time' : 'dateTime', locale);
    },

    /** "just now", "5 min ago", "3 h ago", "2 days ago". */
    formatAge: (instant: Instant, now: Date): string => {
      const ageMs = now.getTime() - new Date(instant).getTime();
      const unitMs = [DAY_MS, HOUR_MS, MINUTE_MS].find((candidateMs) => ageMs >= candidateMs);
      if (!unitMs) return t('units.justNow');
      return t('units.ago', { duration: formatDuration(ageMs - (ageMs % unitMs)) });
    },

    /** "14:59". */
    formatCountdown: (remainingMs: number) => {
      const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },

    formatMinutes: createReadingFormat((minutes) =>
      t('units.minutes', { count: Math.round(minutes) }),
    ),
    formatTemperature: createReadingFormat((celsius) =>
      isMetric ? `${Math.round(celsius)}°C` : `${Math.round(celsius * 1.8 + 32)}°F`,
    ),
    formatSpeed: createReadingFormat(
      (kph) => `${Math.round(kph / kilometersPerUnit)} ${isMetric ? 'km/h' : 'mph'}`,
    ),
    formatDistance: createReadingFormat(
      (km) => `${NUMBER_FORMAT.format(km / kilometersPerUnit)} ${isMetric ? 'km' : 'mi'}`,
    ),

    /**
     * "Los Angeles, UTC−7", or undefined when the phone's clock reads the same at `instant`. It is
     * built from the IANA identifier, because Hermes gets Intl's zone names wrong.
     */
    formatZoneIfDifferent: (instant: Instant): string | undefined => {
      const date = new Date(instant);
      const offsetMinutes = (toWallClockMs(date, locale.timeZone) - date.getTime()) / MINUTE_MS;
      if (offsetMinutes === -date.getTimezoneOffset()) return undefined;
      const city = locale.timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
      return `${city}, ${formatUtcOffset(offsetMinutes)}`;
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
