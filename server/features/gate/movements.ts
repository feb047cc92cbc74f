import type { StorageContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { notifyOwner } from '../bookings/bookingNotices';
import { recordDeparture } from '../bookings/departure';
import { lockAnyBooking } from '../bookings/queries';
import { lockFreeSpaceNumbers } from '../bookings/spaceNumbers';
import { applyBookingEvent } from '../bookings/stateMachine';
import { isTruckOnSite } from '../bookings/statusRules';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import { recordStaffAction } from '../staff-actions/recordStaffAction';
import { getGateVerdict } from './staffBookings';

/** An early check-in starts the stay now, and is refused as `zone_full` if that does not fit. */
export function checkIn(
  context: StorageContext,
  staffId: string,
  bookingId: string,
): Promise<void> {
  return runCapacityTransaction(context, async (scope) => {
    const { tx, now } = scope;
    const booking = await lockAnyBooking(tx, bookingId);
    const verdict = getGateVerdict(booking, now);
    if (verdict === 'early')
      throw new ApiError('check_in_too_early', 'The stay starts too far ahead for check-in');
    if (verdict !== 'admit')
      throw new ApiError(
        'invalid_booking_state',
        `Check-in is not allowed with verdict ${verdict}`,
      );

    const spaceNo = booking.spaceNo ?? (await lockFreeSpaceNumbers(scope, booking.zoneId))[0];
    if (!spaceNo) throw new ApiError('no_space_number', 'Every space number in the zone is in use');
    const active =
      booking.status === 'confirmed' ? applyBookingEvent(scope, [booking], 'started') : [booking];
    const parked = applyBookingEvent(scope, active, 'checked_in', {
      changes: { checkedInAt: now, spaceNo },
    });
    if (!booking.spaceNo) notifyOwner(scope, 'stay_started', parked);
    await recordStaffAction(tx, {
      staffId,
      action: 'checked_in',
      subjectId: bookingId,
      subjectLabel: booking.orderNo,
      at: now,
    });
  });
}

export function checkOut(
  context: StorageContext,
  staffId: string,
  bookingId: string,
): Promise<void> {
  return runCapacityTransaction(context, async (scope) => {
    const { tx, now } = scope;
    const booking = await lockAnyBooking(tx, bookingId);
    if (!isTruckOnSite(booking))
      throw new ApiError('invalid_booking_state', 'The truck is not checked in');
    await recordDeparture(scope, booking);
    await recordStaffAction(tx, {
      staffId,
      action: 'checked_out',
      subjectId: bookingId,
      subjectLabel: booking.orderNo,
      at: now,
    });
  });
}
