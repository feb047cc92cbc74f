import { sql } from 'drizzle-orm';
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FeedKind } from '@/contract/feeds';
import { idColumn, instantColumn } from '@/server/db/columns';
import { terminals } from '../terminals/tables';
import type { FeedMapping } from './mapping';

/** A source of data, with the outcome of its latest deliveries. */
export const feeds = pgTable(
  'feeds',
  {
    id: idColumn(),
    kind: text().$type<FeedKind>().notNull(),
    name: text().notNull().default(''),
    /** SHA-256 of the key. Null in the one row per kind that records the import command. */
    keyHash: text().unique('feeds_key_hash_unique'),
    terminalId: uuid().references(() => terminals.id),
    mapping: jsonb().$type<FeedMapping>().notNull().default({}),
    createdAt: instantColumn().notNull(),
    revokedAt: instantColumn(),
    lastDeliveryAt: instantColumn(),
    lastAcceptedCount: integer().notNull().default(0),
    lastRejectedCount: integer().notNull().default(0),
    lastErrorAt: instantColumn(),
    lastErrorMessage: text().notNull().default(''),
    /** Whether the latest attempt was refused as a whole. */
    isFailing: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('feeds_command_kind')
      .on(table.kind)
      .where(sql`${table.keyHash} is null`),
  ],
);
export type FeedRow = typeof feeds.$inferSelect;

export const gateVisits = pgTable(
  'gate_visits',
  {
    terminalId: uuid()
      .notNull()
      .references(() => terminals.id),
    /** The feed's own identifier, or the visit's other two times when it has none. */
    code: text().notNull(),
    joinedAt: instantColumn(),
    gateInAt: instantColumn().notNull(),
    gateOutAt: instantColumn(),
  },
  // Gate systems reuse ticket numbers, so `code` alone does not identify a visit.
  (table) => [primaryKey({ columns: [table.terminalId, table.gateInAt, table.code] })],
);
export type GateVisitRow = typeof gateVisits.$inferSelect;
