import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '@/server/db/connection';
import { lockUser } from '@/server/db/locks';
import { requireFound } from '@/server/http/ApiError';
import { zones } from '../zones/tables';
import { bookings, isVisibleBooking, type BookingRow } from './tables';

/** A booking with the zone fields that its views and notices show. */
export interface BookingRecord extends BookingRow {
  zoneName: string;
  zoneLat: number;
  zoneLon: number;
}

export const bookingRecordColumns = {
  ...getTableColumns(bookings),
  zoneName: zones.name,
  zoneLat: zones.lat,
  zoneLon: zones.lon,
};

/** Every writer locks rows in this order, so that two writers cannot deadlock. */
export const BOOKING_ORDER = [bookings.start, bookings.plate, bookings.id];

export function selectBookings(db: Queryable) {
  return db
    .select(bookingRecordColumns)
    .from(bookings)
    .innerJoin(zones, eq(zones.id, bookings.zoneId));
}

/** Lists the matching bookings by start. */
export function findBookings(db: Queryable, where: SQL | undefined) {
  return selectBookings(db)
    .where(where)
    .orderBy(...BOOKING_ORDER);
}

/** `findBookings`, with the rows locked. */
export function lockBookings(tx: Transaction, where: SQL | undefined) {
  return findBookings(tx, where).for('no key update', { of: bookings });
}

/** Includes the order number, which is indexed. */
export function isInCheckout({
  orderNo,
  checkoutId,
}: Pick<BookingRow, 'orderNo' | 'checkoutId'>): SQL | undefined {
  return and(eq(bookings.orderNo, orderNo), eq(bookings.checkoutId, checkoutId));
}

function isOwnBooking(userId: string, bookingId: string): SQL | undefined {
  return and(eq(bookings.id, bookingId), eq(bookings.userId, userId), isVisibleBooking);
}

export async function getOwnBooking(
  db: Queryable,
  userId: string,
  bookingId: string,
): Promise<BookingRecord> {
  const [booking] = await findBookings(db, isOwnBooking(userId, bookingId));
  return requireFound(booking, 'Booking');
}

/** Locks the user, then their booking. */
export async function lockOwnBooking(
  tx: Transaction,
  userId: string,
  bookingId: string,
): Promise<BookingRecord> {
  lockUser(tx, userId);
  const [booking] = await lockBookings(tx, isOwnBooking(userId, bookingId));
  return requireFound(booking, 'Booking');
}

/** `lockOwnBooking` for staff, who act on any user's booking. */
export async function lockAnyBooking(tx: Transaction, bookingId: string): Promise<BookingRecord> {
  const [owner] = await tx
    .select({ userId: bookings.userId })
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  return lockOwnBooking(tx, requireFound(owner, 'Booking').userId, bookingId);
}
