import { asc, sql } from 'drizzle-orm';
import type { Queryable } from '@/server/db/connection';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { getFirstRow } from '@/server/db/rows';
import { zones, type ZoneRow } from './tables';

// PostgreSQL stamps each row version with the transaction that wrote it, in the xmin column.
const selectCatalogVersion = definePreparedQuery('select_zone_catalog_version', (db) =>
  db
    .select({ version: sql<string | null>`md5(string_agg(id::text || xmin, ',' order by id))` })
    .from(zones),
);

let cachedCatalog: { version: string | null; zones: readonly ZoneRow[] } | undefined;

/**
 * Lists every zone by name, retired ones included. Zones rarely change and their outlines are slow
 * to decode, so the rows are read again only after some process has changed one.
 */
export async function listZones(db: Queryable): Promise<readonly ZoneRow[]> {
  const { version } = getFirstRow(await selectCatalogVersion(db).execute());
  if (cachedCatalog?.version === version) return cachedCatalog.zones;
  const rows = await db.select().from(zones).orderBy(asc(zones.name), asc(zones.id));
  cachedCatalog = { version, zones: rows };
  return rows;
}
