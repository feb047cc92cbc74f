import { and, eq, gt, sql } from 'drizzle-orm';
import type { Booking } from '@/contract/bookings';
import type { TimeWindow } from '@/contract/rules/portTime';
import type { StorageContext } from '@/server/context';
import type { Transaction } from '@/server/db/connection';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { getFirstRow } from '@/server/db/rows';
import { ApiError } from '@/server/http/ApiError';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import { lockOpenExtensions } from './extensionHolds';
import { lockOwnBooking } from './queries';
import { applyBookingEvent, assertEventAllowed } from './stateMachine';
import { bookings, isLiveBooking } from './tables';
import { toBooking } from './views';

const selectLiveStaysByPlate = definePreparedQuery('select_live_stays_by_plate', (db) => {
  const { plate, orderNo, start, end } = bookings;
  return db
    .select({ plate, orderNo, start, end })
    .from(bookings)
    .where(
      and(
        eq(plate, sql.placeholder('plate')),
        gt(end, sql`${sql.placeholder('start')}`),
        eq(bookings.userId, sql.placeholder('userId')),
        isLiveBooking,
      ),
    );
});

/** `windows` are ordered by start. The caller holds the user lock. */
export async function assertPlatesFree(
  tx: Transaction,
  userId: string,
  plates: string[],
  windows: TimeWindow[],
): Promise<void> {
  const { start: firstStart } = getFirstRow(windows);
  // PostgreSQL would plan a query for an array of plates anew each time.
  const staysByPlate = await Promise.all(
    plates.map((plate) => selectLiveStaysByPlate(tx).execute({ userId, plate, start: firstStart })),
  );
  const conflict = staysByPlate
    .flat()
    .find((stay) => windows.some(({ start, end }) => start < stay.end && end > stay.start));
  if (!conflict) return;
  const { plate, orderNo } = conflict;
  throw new ApiError(
    'plate_overlap',
    `Plate ${plate} is booked for an overlapping time in order ${orderNo}`,
    {
      details: { plate, orderNo },
    },
  );
}

export function changePlate(
  context: StorageContext,
  userId: string,
  bookingId: string,
  plate: string,
): Promise<Booking> {
  return runCapacityTransaction(context, async (scope) => {
    const booking = await lockOwnBooking(scope.tx, userId, bookingId);
    assertEventAllowed(booking, 'plate_changed');
    if (booking.checkedInAt || booking.extendsBookingId) {
      throw new ApiError(
        'invalid_booking_state',
        'The plate cannot change after check-in or on an extension',
      );
    }
    if (booking.plate === plate) return toBooking(booking);

    const targets = [booking, ...(await lockOpenExtensions(scope.tx, [booking]))];
    await assertPlatesFree(scope.tx, userId, [plate], targets);
    const updated = applyBookingEvent(scope, targets, 'plate_changed', {
      changes: { plate },
      note: plate,
    });
    return toBooking(getFirstRow(updated));
  });
}
