import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BookingStatus, TimelineEvent } from '@/contract/bookings';
import type { EquipmentSize, PowerType } from '@/contract/primitives';
import type { Recurrence } from '@/contract/rules/series';
import { idColumn, instantColumn, sequenceColumn } from '@/server/db/columns';
import { users } from '../accounts/tables';
import { zones } from '../zones/tables';

/**
 * The API never shows these: `held` is a checkout in progress, `released` is one that failed, and
 * `merged` is an extension that became part of the booking that it extends.
 */
export type InternalStatus = 'held' | 'released' | 'merged';
export type StoredStatus = BookingStatus | InternalStatus;

export const bookings = pgTable(
  'bookings',
  {
    id: idColumn(),
    orderNo: text().notNull(),
    /** Shared by the bookings of one checkout. An extension has the order's number and its own id. */
    checkoutId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    zoneId: uuid()
      .notNull()
      .references(() => zones.id),
    spaceNo: integer(),
    plate: text().notNull(),
    equipment: text().$type<EquipmentSize>().notNull(),
    power: text().$type<PowerType>().notNull(),
    start: instantColumn().notNull(),
    end: instantColumn().notNull(),
    recurrence: jsonb().$type<Recurrence>(),
    seriesId: uuid(),
    status: text().$type<StoredStatus>().notNull(),
    hourlyRateCents: integer().notNull(),
    dailyCapCents: integer().notNull(),
    taxRatePercent: doublePrecision().notNull(),
    subtotalCents: integer().notNull(),
    taxCents: integer().notNull(),
    totalCents: integer().notNull(),
    paymentId: uuid().notNull(),
    owedCents: integer().notNull().default(0),
    needsPaymentMethod: boolean().notNull().default(false),
    rejectReason: text(),
    cancelDeadline: instantColumn().notNull(),
    driverName: text(),
    reference: text(),
    /** `toSearchText` of the driver name and the reference. */
    searchText: text().notNull().default(''),
    extendsBookingId: uuid(),
    waitlistEntryId: uuid(),
    checkedInAt: instantColumn(),
    checkedOutAt: instantColumn(),
    leftEarly: boolean().notNull().default(false),
    needsStartReminder: boolean().notNull().default(true),
    needsEndReminder: boolean().notNull().default(true),
    createdAt: instantColumn().notNull(),
  },
  (table) => {
    const isOnSite = sql`${table.checkedInAt} is not null and ${table.checkedOutAt} is null`;
    return [
      // The trailing columns let a search run as an index-only scan.
      index('bookings_user_start').on(
        table.userId,
        table.start,
        table.id,
        table.status,
        table.plate,
        table.orderNo,
        table.searchText,
      ),
      index('bookings_user_past')
        .on(table.userId, table.start, table.id)
        .where(sql`${table.status} in ('completed', 'cancelled')`),
      index('bookings_user_status').on(table.userId, table.status, table.start, table.id),
      index('bookings_order').on(table.orderNo),
      index('bookings_plate').on(table.plate, table.end),
      index('bookings_booked')
        .on(table.start, table.id)
        .where(sql`${table.status} in ('confirmed', 'active')`),
      index('bookings_expected')
        .on(table.start, table.id)
        .where(sql`${table.status} in ('confirmed', 'active') and ${table.checkedInAt} is null`),
      index('bookings_unconfirmed')
        .on(table.status, table.start)
        .where(sql`${table.status} in ('held', 'pending_approval')`),
      index('bookings_on_site').on(table.status, table.end, table.id).where(isOnSite),
      index('bookings_owed')
        .on(table.start, table.id)
        .where(sql`${table.owedCents} > 0`),
      uniqueIndex('bookings_space_in_use')
        .on(table.zoneId, table.spaceNo)
        .where(sql`${table.status} = 'active' or (${isOnSite})`),
      check(
        'bookings_total',
        sql`${table.totalCents} = ${table.subtotalCents} + ${table.taxCents}`,
      ),
      check('bookings_owed_range', sql`${table.owedCents} >= 0`),
    ];
  },
);
export type BookingRow = typeof bookings.$inferSelect;
export type NewBooking = typeof bookings.$inferInsert;

// Literal values, so that the planner can match the partial indexes above in prepared queries.
export const isUnconfirmedBooking = sql`${bookings.status} in ('held', 'pending_approval')`;
export const isLiveBooking = sql`(${isUnconfirmedBooking} or ${bookings.status} in ('confirmed', 'active'))`;
export const isVisibleBooking = sql`${bookings.status} not in ('held', 'released', 'merged')`;
export const isOnSite = sql`(${bookings.checkedInAt} is not null and ${bookings.checkedOutAt} is null)`;
export const isEndedBooking = sql`${bookings.status} in ('completed', 'cancelled')`;
// The subquery reads a small index. Inline, the planner would scan all of a user's bookings.
export const isOnSiteAfterEnd = sql`${bookings.id} = any(array(
  select ${bookings.id} from ${bookings} where ${isEndedBooking} and ${isOnSite}))`;
export const holdsSpaceNumber = sql`(${bookings.spaceNo} is not null and (${bookings.status} = 'active' or ${isOnSite}))`;

export const bookingEvents = pgTable(
  'booking_events',
  {
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    sequence: sequenceColumn(),
    event: text().$type<TimelineEvent>().notNull(),
    status: text().$type<BookingStatus>().notNull(),
    note: text(),
    at: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.sequence] })],
);
