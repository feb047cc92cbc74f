import { and, desc, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { DAY_MS, toPortDate } from '@/contract/rules/portTime';
import type { WaitlistEntry } from '@/contract/waitlist';
import type { ServerContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { zones } from '../zones/tables';
import { isOpenEntry, isWaitingEntry, waitlistEntries } from './tables';

const ENDED_ENTRY_VISIBILITY_MS = 7 * DAY_MS;
const MAX_LISTED_ENTRIES = 50;

const offeredZones = alias(zones, 'offered_zones');

/** An older entry competes when it overlaps in time and some zone could serve both. */
const position = sql<number | null>`case when ${isWaitingEntry} then (
  select count(*)::int + 1 from ${waitlistEntries} older
  where older.status = 'waiting'
    and older.sequence < ${waitlistEntries.sequence}
    and older.start < ${waitlistEntries.end} and older."end" > ${waitlistEntries.start}
    and exists (
      select from ${zones} shared
      where shared.retired_at is null
        and shared.id = coalesce(older.zone_id, shared.id)
        and shared.id = coalesce(${waitlistEntries.zoneId}, shared.id)
        and shared.sizes @> array[older.equipment, ${waitlistEntries.equipment}]
        and shared.power @> array[older.power, ${waitlistEntries.power}]
    )
) end`;

async function selectEntries(
  { db, settings }: ServerContext,
  where: SQL | undefined,
): Promise<WaitlistEntry[]> {
  const rows = await db
    .select({
      entry: waitlistEntries,
      zoneName: zones.name,
      offeredZoneName: offeredZones.name,
      position,
    })
    .from(waitlistEntries)
    .leftJoin(zones, eq(zones.id, waitlistEntries.zoneId))
    .leftJoin(offeredZones, eq(offeredZones.id, waitlistEntries.offeredZoneId))
    .where(where)
    .orderBy(desc(isOpenEntry), desc(waitlistEntries.sequence))
    .limit(MAX_LISTED_ENTRIES);
  return rows.map(({ entry, ...joined }) => ({
    ...joined,
    id: entry.id,
    userId: entry.userId,
    zoneId: entry.zoneId,
    date: toPortDate(entry.start, settings.PORT_TIME_ZONE),
    start: entry.start.toISOString(),
    end: entry.end.toISOString(),
    equipment: entry.equipment,
    power: entry.power,
    status: entry.status,
    offeredZoneId: entry.offeredZoneId,
    offerExpiresAt: entry.offeredZoneId ? entry.expiresAt.toISOString() : null,
    autoBook: entry.autoBook,
    bookingId: entry.bookingId,
  }));
}

export function listOwnEntries(context: ServerContext, userId: string): Promise<WaitlistEntry[]> {
  const endedAfter = new Date(context.clock.now().getTime() - ENDED_ENTRY_VISIBILITY_MS);
  return selectEntries(
    context,
    and(
      eq(waitlistEntries.userId, userId),
      or(isOpenEntry, gt(waitlistEntries.updatedAt, endedAfter)),
    ),
  );
}

export async function getEntry(context: ServerContext, entryId: string): Promise<WaitlistEntry> {
  return getFirstRow(await selectEntries(context, eq(waitlistEntries.id, entryId)));
}
