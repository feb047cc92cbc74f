import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { DEFAULT_THRESHOLDS, type GateShift, type TerminalStatus } from '@/contract/terminals';
import { idColumn, instantColumn } from '@/server/db/columns';

/** Insert with `insertTerminal`, which needs only a name. */
export const terminals = pgTable('terminals', {
  id: idColumn(),
  name: text().notNull(),
  /** `toSearchText(name)`. */
  searchName: text().notNull().unique('terminals_name_unique'),
  /** The upper-case abbreviation that feeds may use in place of the name. */
  code: text().unique('terminals_code_unique'),
  lat: doublePrecision(),
  lon: doublePrecision(),
  /** Null when the hours are unknown; the gate then counts as always open. */
  gateHours: jsonb().$type<GateShift[]>(),
  busyAboveMin: integer().notNull().default(DEFAULT_THRESHOLDS.busyAboveMin),
  severeAboveMin: integer().notNull().default(DEFAULT_THRESHOLDS.severeAboveMin),
  noticeText: text().notNull().default(''),
  noticeTextEs: text().notNull().default(''),
  noticeStatus: text().$type<TerminalStatus>(),
  /** The notice and its status override apply only before this instant. */
  noticeExpiresAt: instantColumn(),
  /** Cache key of the trend and the forecast. See `incrementReadingsRevision`. */
  readingsRevision: integer().notNull().default(0),
});
export type TerminalRow = typeof terminals.$inferSelect;

/**
 * A transaction that changes these rows must also call `incrementReadingsRevision`. The forecast
 * reads the last `FORECAST_HISTORY_WEEKS` weeks, so pruning must keep at least those.
 */
export const terminalReadings = pgTable(
  'terminal_readings',
  {
    terminalId: uuid()
      .notNull()
      .references(() => terminals.id),
    observedAt: instantColumn().notNull(),
    pregateWaitMin: integer(),
    turnTimeMin: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.terminalId, table.observedAt] }),
    index('terminal_readings_observed_at').on(table.observedAt),
  ],
);
export type TerminalReadingRow = typeof terminalReadings.$inferSelect;
