import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '@/server/db/columns';
import { terminals } from '../terminals/tables';

/** One visit of a vessel. Its natural key is (`searchName`, `voyage`, `terminalId`). */
export const vesselCalls = pgTable(
  'vessel_calls',
  {
    id: idColumn(),
    name: text().notNull(),
    /** `toSearchText(name)`. */
    searchName: text().notNull(),
    /** Empty when the feed gives none. */
    voyage: text().notNull(),
    terminalId: uuid()
      .notNull()
      .references(() => terminals.id),
    berth: text(),
    eta: instantColumn(),
    etd: instantColumn(),
    ata: instantColumn(),
    atd: instantColumn(),
    /** Whether the feed has the field, even empty. With neither, estimates count as actuals. */
    hasAtaField: boolean().notNull(),
    hasAtdField: boolean().notNull(),
    /** When a delivery last included this call, changed or not. Staleness is measured from it. */
    observedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('vessel_calls_natural_key').on(table.searchName, table.voyage, table.terminalId),
    index('vessel_calls_last_event').on(sql`greatest(${table.eta}, ${table.etd}, ${table.ata})`),
    index('vessel_calls_observed_at').on(table.observedAt),
  ],
);
export type VesselCallRow = typeof vesselCalls.$inferSelect;
