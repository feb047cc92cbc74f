import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { EquipmentSize, PowerType } from '@/contract/primitives';
import type { AutoBook, WaitlistStatus } from '@/contract/waitlist';
import { idColumn, instantColumn, sequenceColumn } from '@/server/db/columns';
import { users } from '../accounts/tables';
import { zones } from '../zones/tables';

export const waitlistEntries = pgTable(
  'waitlist_entries',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    zoneId: uuid().references(() => zones.id),
    start: instantColumn().notNull(),
    end: instantColumn().notNull(),
    equipment: text().$type<EquipmentSize>().notNull(),
    power: text().$type<PowerType>().notNull(),
    status: text().$type<WaitlistStatus>().notNull(),
    /** The booking cutoff while waiting; the end of the offer afterwards. */
    expiresAt: instantColumn().notNull(),
    offeredZoneId: uuid().references(() => zones.id),
    autoBook: jsonb().$type<AutoBook>(),
    bookingId: uuid(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    index('waitlist_entries_user').on(table.userId, table.sequence),
    index('waitlist_entries_waiting')
      .on(table.start)
      .where(sql`${table.status} = 'waiting'`),
    index('waitlist_entries_due')
      .on(table.expiresAt)
      .where(sql`${table.status} in ('waiting', 'offered')`),
  ],
);
export type WaitlistRow = typeof waitlistEntries.$inferSelect;

// Literal values, so that the planner can match the partial indexes above.
export const isWaitingEntry = sql`${waitlistEntries.status} = 'waiting'`;
export const isOpenEntry = sql`${waitlistEntries.status} in ('waiting', 'offered')`;
