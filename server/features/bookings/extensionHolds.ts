import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '@/server/db/connection';
import { getFirstRow } from '@/server/db/rows';
import type { CapacityScope } from '../capacity/scope';
import { releaseRequestPayments } from '../payments/requestPayments';
import { paymentShares } from '../payments/tables';
import { lockBookings, type BookingRecord } from './queries';
import { applyBookingEvent } from './stateMachine';
import { isBooked } from './statusRules';
import { bookings, isLiveBooking, type BookingRow } from './tables';

// An extension is a booking of its own until it is paid for. Then it merges into its parent.

export function isOpenExtensionOf(parents: BookingRow[]): SQL | undefined {
  return and(
    inArray(bookings.orderNo, [...new Set(parents.map(({ orderNo }) => orderNo))]),
    inArray(
      bookings.extendsBookingId,
      parents.map(({ id }) => id),
    ),
    isLiveBooking,
  );
}

export async function lockOpenExtensions(
  tx: Transaction,
  parents: BookingRow[],
): Promise<BookingRecord[]> {
  return lockBookings(tx, isOpenExtensionOf(parents));
}

/** Ends the unpaid extensions of `parents`, which are themselves ending. */
export async function endOpenExtensions(
  scope: CapacityScope,
  parents: BookingRow[],
): Promise<void> {
  for (const extension of await lockOpenExtensions(scope.tx, parents)) {
    applyBookingEvent(scope, [extension], extension.status === 'held' ? 'released' : 'withdrawn');
    await releaseRequestPayments(scope, extension);
  }
}

/** Returns the extended parent, or undefined when the parent has ended in the meantime. */
export async function mergeExtension(
  scope: CapacityScope,
  extension: BookingRecord,
  parentId: string,
): Promise<BookingRecord | undefined> {
  const parent = getFirstRow(await lockBookings(scope.tx, eq(bookings.id, parentId)));
  if (!isBooked(parent)) return undefined;

  applyBookingEvent(scope, [extension], 'merged');
  await scope.tx
    .update(paymentShares)
    .set({ bookingId: parent.id })
    .where(eq(paymentShares.bookingId, extension.id));
  const changes = {
    end: extension.end,
    subtotalCents: parent.subtotalCents + extension.subtotalCents,
    taxCents: parent.taxCents + extension.taxCents,
    totalCents: parent.totalCents + extension.totalCents,
    needsEndReminder: true,
  };
  return getFirstRow(applyBookingEvent(scope, [parent], 'extended', { changes }));
}
