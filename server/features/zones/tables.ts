import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Polygon } from '@/contract/geometry';
import type { EquipmentSize, PowerType } from '@/contract/primitives';
import type { Amenity, ZoneMode } from '@/contract/zones';
import { idColumn, instantColumn } from '@/server/db/columns';

export const zones = pgTable('zones', {
  id: idColumn(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  polygon: jsonb().$type<Polygon>().notNull(),
  sizes: text().array().$type<EquipmentSize[]>().notNull(),
  power: text().array().$type<PowerType[]>().notNull(),
  totalSpaces: integer().notNull(),
  hourlyRateCents: integer().notNull(),
  dailyCapCents: integer().notNull(),
  mode: text().$type<ZoneMode>().notNull(),
  cancelWindowHours: integer().notNull(),
  amenities: text()
    .array()
    .$type<Amenity[]>()
    .notNull()
    .default(sql`'{}'`),
  rules: text().notNull().default(''),
  rulesEs: text().notNull().default(''),
  retiredAt: instantColumn(),
});
export type ZoneRow = typeof zones.$inferSelect;

export const zoneClosures = pgTable(
  'zone_closures',
  {
    id: idColumn(),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id),
    start: instantColumn().notNull(),
    end: instantColumn().notNull(),
    spaces: integer().notNull(),
    reason: text().notNull(),
  },
  (table) => [index('zone_closures_zone_end').on(table.zoneId, table.end)],
);
export type ClosureRow = typeof zoneClosures.$inferSelect;
