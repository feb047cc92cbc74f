import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/contract/rules/portTime';
import { parseDate, type DateReadings } from './dates';
import { memoize } from './memoize';

/** A written date and time, before the date order and the time zone are applied. */
export interface Timestamp {
  date: DateReadings;
  /** Since midnight. Undefined when the text has only a date. */
  timeMs?: number;
  /** Undefined for a local time. */
  offsetMs?: number;
}

const MAX_TEXT_LENGTH = 64;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const ZONE_OFFSET_HOURS = new Map(
  Object.entries({
    Z: 0,
    UTC: 0,
    GMT: 0,
    EST: -5,
    EDT: -4,
    CST: -6,
    CDT: -5,
    MST: -7,
    MDT: -6,
    PST: -8,
    PDT: -7,
  }),
);

const DATE = String.raw`(?<date>.{6,}?)(?:T|[ _]|,? (?:at|@|-) )`;
const ZONE = String.raw` ?(?<zone>[a-z]{1,3})?(?:(?<sign>[+-])(?<offsetHour>\d\d?):?(?<offsetMinute>\d\d)?)?`;
const MERIDIEM = String.raw` ?(?<meridiem>[ap])\.?m?\.?(?![a-z])`;
const SECONDS = String.raw`(?<second>\d\d(?:[.,]\d+)?)`;

const TIMESTAMP_PATTERNS = [
  // 13:05, 13:05:09.250, 1:05 PM, 13h05, 13.05
  String.raw`${DATE}(?<hour>\d\d?)[:h.](?<minute>\d\d)(?:[:.]${SECONDS})?(?:${MERIDIEM})?`,
  // 1 PM
  String.raw`${DATE}(?<hour>\d\d?)${MERIDIEM}`,
  // 1305, 705, 130509
  String.raw`${DATE}(?<hour>\d\d?)(?<minute>\d\d)${SECONDS}?(?: ?hrs?)?`,
  // 202608171305
  String.raw`(?<date>\d{8})(?<hour>\d\d)(?<minute>\d\d)${SECONDS}?`,
].map((pattern) => new RegExp(`^${pattern}${ZONE}$`, 'i'));

type Groups = Partial<Record<string, string>>;

// A large file repeats few dates, and date-fns takes microseconds for each.
const parseCachedDate = memoize(parseDate);

function findDate(text: string): DateReadings | undefined {
  const date = parseCachedDate(text);
  return Number.isNaN(date['month-first']) && Number.isNaN(date['day-first']) ? undefined : date;
}

/** Returns NaN for a time that does not exist. */
function getTimeMs({ hour, minute = '0', second = '0', meridiem }: Groups): number {
  let hours = Number(hour);
  const seconds = Number(second.replace(',', '.'));
  if (Number(minute) > 59 || seconds >= 60 || (meridiem && hours > 12)) return NaN;
  if (meridiem) hours = (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  const timeMs = hours * HOUR_MS + Number(minute) * MINUTE_MS + Math.round(seconds * 1000);
  return timeMs <= DAY_MS ? timeMs : NaN;
}

/** Returns NaN for an unknown zone. */
function getOffsetMs({ zone, sign, offsetHour, offsetMinute = '0' }: Groups): number | undefined {
  if (!zone && !sign) return undefined;
  const zoneHours = zone ? (ZONE_OFFSET_HOURS.get(zone.toUpperCase()) ?? NaN) : 0;
  if (!sign) return zoneHours * HOUR_MS;
  if (zoneHours !== 0 || Number(offsetHour) > 14 || Number(offsetMinute) > 59) return NaN;
  const offsetMs = Number(offsetHour) * HOUR_MS + Number(offsetMinute) * MINUTE_MS;
  return sign === '-' ? -offsetMs : offsetMs;
}

function createTimestamp(originMs: number, timeMs: number, offsetMs?: number): Timestamp {
  return { date: { 'month-first': originMs, 'day-first': originMs }, timeMs, offsetMs };
}

/** Reads Unix time in seconds or milliseconds, or a spreadsheet's count of days. */
function parseNumericTimestamp(text: string): Timestamp | undefined {
  const toMs = (seconds: number) => Math.round(seconds) * 1000;
  if (/^1\d{9}(\.\d+)?$/.test(text)) return createTimestamp(0, toMs(Number(text)), 0);
  if (/^1\d{12}$/.test(text)) return createTimestamp(0, Number(text), 0);
  if (!/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return undefined;
  const dayCount = Number(text.replace(',', '.'));
  return createTimestamp(SPREADSHEET_EPOCH_MS, toMs((dayCount * DAY_MS) / 1000));
}

export function parseTimestamp(text: string): Timestamp | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  for (const pattern of TIMESTAMP_PATTERNS) {
    const groups: Groups | undefined = pattern.exec(text)?.groups;
    const date = groups?.date && findDate(groups.date);
    if (!date) continue;
    const timeMs = getTimeMs(groups);
    const offsetMs = getOffsetMs(groups);
    return Number.isNaN(timeMs) || Number.isNaN(offsetMs) ? undefined : { date, timeMs, offsetMs };
  }
  const numericTimestamp = parseNumericTimestamp(text);
  if (numericTimestamp) return numericTimestamp;
  const date = findDate(text);
  return date && { date };
}
