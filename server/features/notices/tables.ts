import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { NoticePayload } from '@/contract/noticePayload';
import { idColumn, instantColumn, sequenceColumn } from '@/server/db/columns';
import { users } from '../accounts/tables';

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
  },
  (table) => [index('notices_user').on(table.userId, table.sequence)],
);
