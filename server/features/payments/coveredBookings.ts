import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '@/server/db/connection';
import { packColumns } from '@/server/db/packColumns';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { BOOKING_ORDER, bookingRecordColumns, type BookingRecord } from '../bookings/queries';
import { applyBookingEvent } from '../bookings/stateMachine';
import { bookings } from '../bookings/tables';
import type { CapacityScope } from '../capacity/scope';
import { lockOwnEntry, setEntryStatus } from '../waitlist/entryStatus';
import { zones } from '../zones/tables';
import { paymentShares, type PaymentRow } from './tables';

/** A booking in which a payment has a share. */
export interface CoveredBooking extends BookingRecord {
  shareCents: number;
}

function buildCoveredQuery(db: Queryable) {
  return db
    .select({
      booking: packColumns({ ...bookingRecordColumns, shareCents: paymentShares.amountCents }),
    })
    .from(paymentShares)
    .innerJoin(bookings, eq(bookings.id, paymentShares.bookingId))
    .innerJoin(zones, eq(zones.id, bookings.zoneId))
    .where(eq(paymentShares.paymentId, sql.placeholder('paymentId')))
    .orderBy(...BOOKING_ORDER);
}

const selectCovered = definePreparedQuery('select_covered_bookings', buildCoveredQuery);
const selectCoveredForUpdate = definePreparedQuery('select_covered_bookings_for_update', (db) =>
  buildCoveredQuery(db).for('no key update', { of: bookings }),
);

export async function listCoveredBookings(
  db: Queryable,
  payment: PaymentRow,
): Promise<CoveredBooking[]> {
  const rows = await selectCovered(db).execute({ paymentId: payment.id });
  return rows.map(({ booking }) => booking);
}

export async function lockCoveredBookings(
  { tx }: CapacityScope,
  payment: PaymentRow,
): Promise<CoveredBooking[]> {
  const rows = await selectCoveredForUpdate(tx).execute({ paymentId: payment.id });
  return rows.map(({ booking }) => booking);
}

/** Releases those of `covered` that are held. A claimed waitlist offer stands again. */
export async function releaseHeldBookings(
  scope: CapacityScope,
  covered: BookingRecord[],
): Promise<void> {
  const held = covered.filter(({ status }) => status === 'held');
  applyBookingEvent(scope, held, 'released');
  for (const { userId, waitlistEntryId } of held) {
    if (!waitlistEntryId) continue;
    await setEntryStatus(scope, [await lockOwnEntry(scope.tx, userId, waitlistEntryId)], 'offered');
  }
}
