import { eq, sql } from 'drizzle-orm';
import type { Zone } from '@/contract/zones';
import type { Queryable, Transaction } from '@/server/db/connection';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { requireFound } from '@/server/http/ApiError';
import { zones, type ZoneRow } from './tables';

export function toZone(row: ZoneRow): Zone {
  return { ...row, retiredAt: row.retiredAt?.toISOString() ?? null };
}

const selectZone = definePreparedQuery('select_zone', (db) =>
  db
    .select()
    .from(zones)
    .where(eq(zones.id, sql.placeholder('zoneId'))),
);

export async function getZone(db: Queryable, zoneId: string): Promise<ZoneRow> {
  const [zone] = await selectZone(db).execute({ zoneId });
  return requireFound(zone, 'Zone');
}

const selectZoneForKeyShare = definePreparedQuery('select_zone_for_key_share', (db) =>
  db
    .select()
    .from(zones)
    .where(eq(zones.id, sql.placeholder('zoneId')))
    .for('key share'),
);

/**
 * Reads a zone and blocks edits to it until `tx` ends. Call it before `lockZoneLedger`: an edit
 * locks in that order, and a foreign key check would otherwise take this lock second.
 */
export async function lockZone(tx: Transaction, zoneId: string): Promise<ZoneRow> {
  const [zone] = await selectZoneForKeyShare(tx).execute({ zoneId });
  return requireFound(zone, 'Zone');
}

/** `lockZone` for a zone that is not retired. */
export async function lockOpenZone(tx: Transaction, zoneId: string): Promise<ZoneRow> {
  const zone = await lockZone(tx, zoneId);
  return requireFound(zone.retiredAt ? undefined : zone, 'Zone');
}
