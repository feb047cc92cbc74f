export const MINUTE_MS = 60_000;
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A half-open interval: it includes `start` and excludes `end`. */
export interface TimeWindow {
  start: Date;
  end: Date;
}

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  let format = wallClockFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    wallClockFormats.set(timeZone, format);
  }
  return format;
}

/** Reads numeric fields only: @date-fns/tz parses Intl's time-zone names, which Hermes gets wrong. */
function readOffsetMs(minuteStartMs: number, timeZone: string): number {
  const fields = getWallClockFormat(timeZone).format(minuteStartMs).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // Some engines print midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
}

const MAX_CACHED_OFFSETS = 20_000;
const cachedOffsets = new Map<string, number>();

/** Intl is slow, and clocks change only on a quarter hour, so each quarter hour is read once. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const quarterIndex = Math.floor(epochMs / QUARTER_HOUR_MS);
  const cacheKey = `${timeZone} ${quarterIndex}`;
  let offsetMs = cachedOffsets.get(cacheKey);
  if (offsetMs === undefined) {
    if (cachedOffsets.size >= MAX_CACHED_OFFSETS) cachedOffsets.clear();
    offsetMs = readOffsetMs(quarterIndex * QUARTER_HOUR_MS, timeZone);
    cachedOffsets.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

/** The wall-clock reading of `instant` in `timeZone`, encoded as UTC epoch milliseconds. */
export function toWallClockMs(instant: Date, timeZone: string): number {
  return instant.getTime() + getOffsetMs(instant.getTime(), timeZone);
}

/**
 * The inverse of `toWallClockMs`, following RFC 5545 3.3.5: a repeated time means its first
 * occurrence and a skipped time uses the offset before the gap.
 */
export function fromWallClockMs(wallClockMs: number, timeZone: string): Date {
  const withEarlierOffset = new Date(wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone));
  if (toWallClockMs(withEarlierOffset, timeZone) === wallClockMs) return withEarlierOffset;
  const withLaterOffset = new Date(wallClockMs - getOffsetMs(wallClockMs + DAY_MS, timeZone));
  const isSkipped = toWallClockMs(withLaterOffset, timeZone) !== wallClockMs;
  return isSkipped ? withEarlierOffset : withLaterOffset;
}

/** Converts `date` (`YYYY-MM-DD`) and `time` (`HH:mm`) in `timeZone` to an instant. */
export function toInstant(date: string, time: string, timeZone: string): Date {
  return fromWallClockMs(Date.parse(`${date}T${time}:00Z`), timeZone);
}

/** Returns `YYYY-MM-DD`. */
export function toPortDate(instant: Date, timeZone: string): string {
  return new Date(toWallClockMs(instant, timeZone)).toISOString().slice(0, 10);
}

/** Returns `HH:mm`. */
export function toPortTime(instant: Date, timeZone: string): string {
  return new Date(toWallClockMs(instant, timeZone)).toISOString().slice(11, 16);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The top of the port-clock hour, which differs from UTC's in zones with a half-hour offset. */
export function getPortHourStart(instant: Date, timeZone: string): Date {
  return new Date(instant.getTime() - (toWallClockMs(instant, timeZone) % HOUR_MS));
}
