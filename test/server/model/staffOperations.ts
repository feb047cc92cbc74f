import {
  postApproval,
  postCheckIn,
  postCheckOut,
  postClosure,
  postRejection,
  postStaffCancellation,
} from '@/test/support/lot';
import {
  floorQuarter,
  getPeakUse,
  getZoneOf,
  hasFreeNumber,
  hasSpaces,
  HOUR,
  isBooked,
  isOnSite,
  isPending,
  listUsedNumbers,
  toQuarters,
} from './lotState';

function planDecision({ state, random, staff }, postDecision) {
  const booking = random.drawLikelyItem(state.bookings, isPending);
  if (!booking) return undefined;
  const isOpen = state.bookings.some(
    (other) => other.checkout_id === booking.checkout_id && isPending(other),
  );
  return { send: () => postDecision(staff, booking), refusals: { already_decided: !isOpen } };
}

/** These have the same form as `driverOperations`. */
export const staffOperations = {
  approveRequest: (model) => planDecision(model, postApproval),
  rejectRequest: (model) => planDecision(model, postRejection),

  resizeZone({ state, random, staff }) {
    const zone = random.drawItem(state.zones);
    const totalSpaces = random.drawInteger(1, 4);
    const peakUse = getPeakUse(state, zone, { from: floorQuarter(state.now), to: Infinity });
    const isTooSmall = totalSpaces < zone.total_spaces && peakUse > totalSpaces;
    const removesUsedNumber = listUsedNumbers(state, zone).some((spaceNo) => spaceNo > totalSpaces);
    return {
      send: () => staff.patch(`/zones/${zone.id}`, { totalSpaces }),
      refusals: { bookings_stranded: isTooSmall || removesUsedNumber },
    };
  },

  closeSpaces({ state, random, staff }) {
    const zone = random.drawItem(state.zones);
    const { start, end } = random.drawStay(state.now);
    const spaces = random.drawInteger(1, 2);
    const quarters = toQuarters({ start: Math.max(start, state.now), end });
    return {
      send: () => postClosure(staff, zone, { start: new Date(start), end: new Date(end) }, spaces),
      refusals: {
        validation_failed: spaces > zone.total_spaces,
        bookings_stranded: !hasSpaces(state, zone, quarters, spaces),
      },
    };
  },

  liftClosure({ state, random, staff }) {
    const closure = random.drawItem(state.closures);
    return closure && { send: () => staff.delete(`/closures/${closure.id}`), refusals: {} };
  },

  checkIn({ state, random, staff }) {
    const isExpected = (booking) =>
      isBooked(booking) && !booking.checked_in_at && booking.owed_cents === 0;
    const isDue = (booking) => booking.start - HOUR <= state.now;
    const booking = random.drawLikelyItem(
      state.bookings,
      (candidate) => isExpected(candidate) && isDue(candidate),
    );
    if (!booking) return undefined;
    const zone = getZoneOf(state, booking);
    return {
      send: () => postCheckIn(staff, booking),
      refusals: {
        invalid_booking_state: !isExpected(booking),
        check_in_too_early: !isDue(booking),
        no_space_number: !booking.space_no && !hasFreeNumber(state, zone),
        zone_full: !hasSpaces(state, zone, {
          from: floorQuarter(state.now),
          to: floorQuarter(booking.start),
        }),
      },
    };
  },

  checkOut({ state, random, staff }) {
    const booking = random.drawLikelyItem(state.bookings, isOnSite);
    return (
      booking && {
        send: () => postCheckOut(staff, booking),
        refusals: { invalid_booking_state: !isOnSite(booking) },
      }
    );
  },

  cancelAsStaff({ state, random, staff }) {
    const isRefundable = (booking) => isBooked(booking) || booking.status === 'completed';
    const booking = random.drawLikelyItem(state.bookings, isRefundable);
    return (
      booking && {
        send: () => postStaffCancellation(staff, booking),
        refusals: { invalid_booking_state: !isRefundable(booking) },
      }
    );
  },
};
