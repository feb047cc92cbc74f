import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CustomerRole } from '@/contract/auth';
import type { EquipmentSize } from '@/contract/primitives';
import type { Language, NotifyPrefs, Role } from '@/contract/users';
import { idColumn, instantColumn } from '@/server/db/columns';

export const UNIQUE_EMAIL_CONSTRAINT = 'users_email_unique';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    authId: uuid().notNull().defaultRandom(),
    name: text().notNull(),
    /** Null once the account is deleted. */
    email: text().unique(UNIQUE_EMAIL_CONSTRAINT),
    phone: text().notNull(),
    company: text().notNull(),
    role: text().$type<Role>().notNull(),
    /** The role that a staff member returns to on removal. */
    customerRole: text().$type<CustomerRole>().notNull().default('driver'),
    defaultPlate: text(),
    defaultEquipment: text().$type<EquipmentSize>(),
    language: text().$type<Language>().notNull().default('en'),
    notifyPrefs: jsonb()
      .$type<NotifyPrefs>()
      .notNull()
      .default({ waitlist: true, bookingStatus: true, reminders: true }),
    /** Null for an account that signs in only with one-time codes. */
    passwordHash: text(),
    createdAt: instantColumn().notNull(),
    deletedAt: instantColumn(),
  },
  (table) => [
    index('users_staff')
      .on(table.id)
      .where(sql`${table.role} = 'staff'`),
  ],
);
export type UserRow = typeof users.$inferSelect;

// A literal value, so that the planner can match the partial index above.
export const isStaffUser = sql`${users.role} = 'staff'`;

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [
    index('sessions_user').on(table.userId),
    index('sessions_expiry').on(table.expiresAt),
  ],
);

/** At most one code per e-mail address. All three hashes are keyed. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    emailHash: text().primaryKey(),
    codeHash: text().notNull(),
    /** The client network that requested the code. */
    networkHash: text().notNull(),
    failedTries: integer().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index('one_time_codes_expiry').on(table.expiresAt)],
);
