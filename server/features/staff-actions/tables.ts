import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { StaffActionKind } from '@/contract/staffActions';
import { instantColumn, sequenceColumn } from '@/server/db/columns';
import { users } from '../accounts/tables';

export const staffActions = pgTable(
  'staff_actions',
  {
    sequence: sequenceColumn().primaryKey(),
    /** Null for an operator command. */
    staffId: uuid().references(() => users.id),
    action: text().$type<StaffActionKind>().notNull(),
    subjectId: uuid().notNull(),
    /** An order number or the name of a zone, terminal or person, as it was at the time. */
    subjectLabel: text().notNull(),
    note: text(),
    at: instantColumn().notNull(),
  },
  (table) => [index('staff_actions_subject').on(table.subjectId)],
);
