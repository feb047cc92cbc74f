import { DAY_MS, HOUR_MS, toWallClockMs } from '@/contract/rules/portTime';
import { getRandomBetween } from './random';

/** The hour of a daily peak, its width in hours and its height. */
export type Peak = [hour: number, width: number, height: number];

const WEEKEND_FACTOR = 0.6;

/** The port-clock time of day, in fractional hours. */
export function getPortHour(at: Date, timeZone: string): number {
  return (toWallClockMs(at, timeZone) % DAY_MS) / HOUR_MS;
}

/** About 0 when quiet and 1 at the height of an average weekday. It varies by `seed` and by day. */
export function getCongestion(peaks: Peak[], seed: string, at: Date, timeZone: string): number {
  const wallClockMs = toWallClockMs(at, timeZone);
  const hours = wallClockMs / HOUR_MS;
  const level = peaks.reduce((sum, [hour, width, height]) => {
    const distance = ((hours - hour + 12) % 24) - 12;
    return sum + height * Math.exp(-((distance / width) ** 2));
  }, 0.08);

  const getHourFactor = (hour: number) => getRandomBetween(0.8, 1.2, seed, 'hour', hour);
  const weight = hours % 1;
  const hourFactor =
    (1 - weight) * getHourFactor(Math.floor(hours)) + weight * getHourFactor(Math.floor(hours) + 1);
  const dayFactor = getRandomBetween(0.8, 1.25, seed, 'day', Math.floor(wallClockMs / DAY_MS));
  const isWeekend = [0, 6].includes(new Date(wallClockMs).getUTCDay());
  return level * hourFactor * dayFactor * (isWeekend ? WEEKEND_FACTOR : 1);
}
