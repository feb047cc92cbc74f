import { toPortDate } from '@/contract/rules/portTime';
import type { ZoneResult } from '@/contract/zones';
import type { StayParams } from '@/src/navigation/routes';
import { listOccurrences } from './stay/resolveStay';

/**
 * `partlyFull`: only some dates of a series are full. `tooLate`: a request expires at its start, so
 * an approval zone cannot take a stay that has started.
 */
export type Availability = 'free' | 'partlyFull' | 'full' | 'tooLate';

/** The number of quoted dates that have a space for each of `truckCount` trucks. */
export function countFreeDates({ quote, fullDates }: ZoneResult, truckCount = 1): number {
  const stayCount = quote.lines.reduce((sum, line) => sum + line.stayCount, 0);
  return stayCount / truckCount - fullDates.length;
}

/** `start` is the start of the first stay that `zone` was quoted for. */
export function getAvailability(
  zone: ZoneResult,
  start: string,
  now: Date,
  truckCount = 1,
): Availability {
  if (zone.mode === 'approval' && new Date(start) <= now) return 'tooLate';
  if (zone.freeSpaces >= truckCount) return 'free';
  return countFreeDates(zone, truckCount) > 0 ? 'partlyFull' : 'full';
}

/** A waitlist entry covers one stay, so a series waits for its first date that is full in `zones`. */
export function findFullStay(
  zones: ZoneResult[],
  stay: StayParams,
  timeZone: string,
): StayParams | undefined {
  return listOccurrences(stay, timeZone).find(({ start }) => {
    const date = toPortDate(new Date(start), timeZone);
    return zones.every(({ fullDates }) => fullDates.includes(date));
  });
}
