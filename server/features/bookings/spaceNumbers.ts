import { and, eq, gt, lte } from 'drizzle-orm';
import { lockZoneLedger } from '@/server/db/locks';
import { sumRows } from '@/server/db/rows';
import type { CapacityScope } from '../capacity/scope';
import { lockZone } from '../zones/queries';
import { zoneClosures } from '../zones/tables';
import { bookings, holdsSpaceNumber } from './tables';

/**
 * Locks the zone and lists its free space numbers in ascending order. An overstaying truck keeps
 * its number, and closures take the highest free ones.
 */
export async function lockFreeSpaceNumbers(
  { tx, now }: CapacityScope,
  zoneId: string,
): Promise<number[]> {
  const zone = await lockZone(tx, zoneId);
  lockZoneLedger(tx, zoneId);
  const occupants = await tx
    .select({ spaceNo: bookings.spaceNo })
    .from(bookings)
    .where(and(eq(bookings.zoneId, zoneId), holdsSpaceNumber));
  const closures = await tx
    .select({ spaces: zoneClosures.spaces })
    .from(zoneClosures)
    .where(
      and(eq(zoneClosures.zoneId, zoneId), lte(zoneClosures.start, now), gt(zoneClosures.end, now)),
    );

  const usedNumbers = new Set(occupants.map(({ spaceNo }) => spaceNo));
  const allNumbers = Array.from({ length: zone.totalSpaces }, (_, index) => index + 1);
  const freeNumbers = allNumbers.filter((spaceNo) => !usedNumbers.has(spaceNo));
  const closedCount = sumRows(closures, ({ spaces }) => spaces);
  return freeNumbers.slice(0, Math.max(freeNumbers.length - closedCount, 0));
}
