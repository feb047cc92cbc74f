import { sql } from 'drizzle-orm';
import { check, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { zones } from '../zones/tables';

export const CAPACITY_CONSTRAINT = 'capacity_days_within_spaces';

/** The ledger: one row for each zone and UTC day. */
export const capacityDays = pgTable(
  'capacity_days',
  {
    /** Days since 1970-01-01. */
    day: integer().notNull(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id),
    /** Spaces in use during each of the day's 96 quarter hours. */
    counts: integer().array().notNull(),
    peak: integer().notNull(),
    /** A copy of the zone's size, since a CHECK cannot read another table. */
    spaces: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.day, table.zoneId] }),
    check(CAPACITY_CONSTRAINT, sql`${table.peak} <= ${table.spaces}`),
  ],
);
