import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { EquipmentSize } from '@/contract/primitives';
import { idColumn } from '@/server/db/columns';
import { users } from '../accounts/tables';

export const UNIQUE_DRIVER_NAME_INDEX = 'roster_drivers_user_name';
export const UNIQUE_PLATE_INDEX = 'roster_trucks_user_plate';

export const rosterDrivers = pgTable(
  'roster_drivers',
  {
    id: idColumn(),
    /** The dispatcher. A driver has no link to any account of their own. */
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    /** The normalized name. It is unique, because a booking identifies its driver by name alone. */
    nameKey: text().notNull(),
    phone: text(),
  },
  (table) => [uniqueIndex(UNIQUE_DRIVER_NAME_INDEX).on(table.userId, table.nameKey)],
);

export const rosterTrucks = pgTable(
  'roster_trucks',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    plate: text().notNull(),
    equipment: text().$type<EquipmentSize>().notNull(),
    driverId: uuid().references(() => rosterDrivers.id, { onDelete: 'set null' }),
  },
  (table) => [
    uniqueIndex(UNIQUE_PLATE_INDEX).on(table.userId, table.plate),
    index('roster_trucks_driver').on(table.driverId),
  ],
);
