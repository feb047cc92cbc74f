import { doublePrecision, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { RoadGeometry } from '@/contract/traffic';
import { idColumn, instantColumn } from '@/server/db/columns';

/** A road link with its latest reading. */
export const roadSegments = pgTable('road_segments', {
  id: idColumn(),
  /** The feed's own identifier. */
  code: text().notNull().unique('road_segments_code_unique'),
  name: text().notNull().default(''),
  geometry: jsonb().$type<RoadGeometry>().notNull(),
  /** Null when the link has no reading. Zero means stopped traffic. */
  speedKph: doublePrecision(),
  freeFlowKph: doublePrecision(),
  observedAt: instantColumn(),
});
export type RoadSegmentRow = typeof roadSegments.$inferSelect;
