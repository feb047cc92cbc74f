import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Zone } from '@/contract/zones';
import type { Queryable, Transaction } from '@/server/db/connection';
import { packColumns } from '@/server/db/packColumns';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { requireFound } from '@/server/http/ApiError';
import { zones, type ZoneRow } from './tables';

export function toZone(row: ZoneRow): Zone {
  return { ...row, retiredAt: row.retiredAt?.toISOString() ?? null };
}

function buildZoneQuery(db: Queryable) {
  return db
    .select({ zone: packColumns(getTableColumns(zones)) })
    .from(zones)
    .where(eq(zones.id, sql.placeholder('zoneId')));
}

const selectZone = definePreparedQuery('select_zone', buildZoneQuery);
const selectZoneForKeyShare = definePreparedQuery('select_zone_for_key_share', (db) =>
  buildZoneQuery(db).for('key share'),
);

export async function getZone(db: Queryable, zoneId: string): Promise<ZoneRow> {
  const [row] = await selectZone(db).execute({ zoneId });
  return requireFound(row?.zone, 'Zone');
}

/**
 * Reads a zone and blocks edits to it until `tx` ends. Call it before `lockZoneLedger`: an edit
 * locks in that order, and a foreign key check would otherwise take this lock second.
 */
export async function lockZone(tx: Transaction, zoneId: string): Promise<ZoneRow> {
  const [row] = await selectZoneForKeyShare(tx).execute({ zoneId });
  return requireFound(row?.zone, 'Zone');
}

/** `lockZone` for a zone that is not retired. */
export async function lockOpenZone(tx: Transaction, zoneId: string): Promise<ZoneRow> {
  const zone = await lockZone(tx, zoneId);
  return requireFound(zone.retiredAt ? undefined : zone, 'Zone');
}
