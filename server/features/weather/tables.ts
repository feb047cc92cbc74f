import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '@/server/db/columns';

/** The API serves the newest row. A value that the source did not report is null. */
export const weatherObservations = pgTable('weather_observations', {
  observedAt: instantColumn().primaryKey(),
  tempC: doublePrecision(),
  condition: text(),
  windKph: doublePrecision(),
  visibilityKm: doublePrecision(),
});
export type WeatherObservationRow = typeof weatherObservations.$inferSelect;
