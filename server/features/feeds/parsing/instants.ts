import { fromWallClockMs } from '@/contract/rules/portTime';
import type { FeedMapping } from '../mapping';
import { getImpliedOrder } from './dates';
import { createFileError, quoteValue, RowError } from './errors';
import { parseTimestamp } from './timestamps';

const MIN_INSTANT_MS = Date.UTC(1971, 0, 1);
const MAX_INSTANT_MS = Date.UTC(2100, 0, 1);

/** Throws a RowError whose message continues a sentence about the value. */
export type InstantParser = (text: string) => { instant: Date; hasTime: boolean };

export function createInstantParser({ dateOrder, timeZone }: FeedMapping): InstantParser {
  return (text) => {
    const timestamp = parseTimestamp(text);
    if (!timestamp) throw new RowError('is not a date and time');
    const { date, timeMs, offsetMs } = timestamp;
    const order = dateOrder ?? getImpliedOrder(date);
    if (!order && date['month-first'] !== date['day-first']) {
      throw new RowError('is ambiguous; add --date-order month-first or --date-order day-first');
    }
    const wallClockMs = date[order ?? 'month-first'] + (timeMs ?? 0);
    if (Number.isNaN(wallClockMs)) throw new RowError(`is not a ${order} date (--date-order)`);
    if (wallClockMs < MIN_INSTANT_MS || wallClockMs >= MAX_INSTANT_MS) {
      throw new RowError('is outside the years 1971 to 2099');
    }

    const hasTime = timeMs !== undefined;
    if (offsetMs !== undefined) return { instant: new Date(wallClockMs - offsetMs), hasTime };
    if (timeZone) return { instant: fromWallClockMs(wallClockMs, timeZone), hasTime };
    throw createFileError(
      `${quoteValue(text)} is a local time. Add --time-zone, as in --time-zone America/New_York, or set PORT_TIME_ZONE.`,
    );
  };
}
