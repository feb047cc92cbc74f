import { sql } from 'drizzle-orm';
import { boolean, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { MethodType } from '@/contract/payments';
import type { Consent } from '@/server/adapters/paymentProcessor';
import { idColumn, instantColumn, sequenceColumn } from '@/server/db/columns';
import { users } from '../accounts/tables';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<MethodType>().notNull(),
    /** The card brand, or "ACH". */
    label: text().notNull(),
    last4: text('last4').notNull(),
    providerRef: text().notNull(),
    isDefault: boolean().notNull(),
    consent: jsonb().$type<Consent>(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('payment_methods_user_ref').on(table.userId, table.providerRef),
    uniqueIndex('payment_methods_one_default')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);
export type PaymentMethodRow = typeof paymentMethods.$inferSelect;
