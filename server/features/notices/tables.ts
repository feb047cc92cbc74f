import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { NoticePayload } from '@/contract/noticePayload';
import type { PushPlatform } from '@/contract/notices';
import { idColumn, instantColumn, sequenceColumn } from '@/server/db/columns';
import { sessions, users } from '../accounts/tables';

export const notices = pgTable(
  'notices',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    payload: jsonb().$type<NoticePayload>().notNull(),
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
    emailedAt: instantColumn(),
    /** The sessions whose device has been sent the notice. */
    pushedSessionIds: uuid().array().notNull().default([]),
  },
  (table) => [
    index('notices_user').on(table.userId, table.sequence),
    index('notices_unread')
      .on(table.userId, table.sequence)
      .where(sql`${table.readAt} is null`),
    index('notices_created').on(table.createdAt),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;

/** A token belongs to one session, and so to one user, and ends with it. */
export const pushDevices = pgTable('push_devices', {
  token: text().primaryKey(),
  platform: text().$type<PushPlatform>().notNull(),
  sessionId: uuid()
    .notNull()
    .unique('push_devices_session')
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
