import { addCalendarDays, toInstant, toPortDate } from '@/contract/rules/portTime';
import type { Occupancy } from '@/contract/zones';
import type { ServerContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { getPeakUse, loadZoneUsages } from '../capacity/usage';
import { getZone } from './queries';

export async function getZoneOccupancy(
  { db, clock, settings }: ServerContext,
  zoneId: string,
  dayCount: number,
): Promise<Occupancy> {
  const zone = await getZone(db, zoneId);
  const now = clock.now();
  const timeZone = settings.PORT_TIME_ZONE;
  const today = toPortDate(now, timeZone);
  const days = Array.from({ length: dayCount }, (_, index) => {
    const date = addCalendarDays(today, index);
    return {
      date,
      start: toInstant(date, '00:00', timeZone),
      end: toInstant(addCalendarDays(date, 1), '00:00', timeZone),
    };
  });
  const usage = getFirstRow(await loadZoneUsages(db, [zone], days, now));
  return {
    totalSpaces: zone.totalSpaces,
    items: days.map((day) => ({ date: day.date, peakUse: getPeakUse(usage, day) })),
  };
}
