import { TEST_CARDS } from '@/dev/server/testCards';
import { postCancellation, postRepayment } from '@/test/support/lot';
import {
  buildBankPayment,
  buildCardPayment,
  postCheckout,
  postWaitlistEntry,
} from '@/test/support/parking';
import {
  ceilQuarter,
  DAY,
  findOpenExtension,
  getZoneOf,
  hasPlateOverlap,
  hasSpaces,
  HOUR,
  isBookable,
  isBooked,
  isEligible,
  isLive,
  isPending,
  MINUTE,
  toQuarters,
} from './lotState';

// An operation returns `send` and `refusals`, which maps each error code to whether it applies.
// It returns undefined when the state has nothing for it to act on.

const PORT_SUMMER_OFFSET = -7 * HOUR;

function toStayInput({ start, end, equipment }) {
  return { start: new Date(start), end: new Date(end), equipment };
}

function drawPayment(random) {
  if (random.drawChance(8))
    return { payment: buildCardPayment(TEST_CARDS.declined), isDeclined: true };
  return {
    payment: random.drawChance(25) ? buildBankPayment() : buildCardPayment(),
    isDeclined: false,
  };
}

function isAtPendingLimit(state, zone, userId) {
  const pending = state.bookings.filter(
    (booking) => booking.user_id === userId && isPending(booking),
  );
  return (
    zone.mode === 'approval' && new Set(pending.map((booking) => booking.checkout_id)).size >= 10
  );
}

function planCheckout(
  { state, random, clients },
  { mode = undefined, truckCount = 1, dayCount = 1 },
) {
  const client = random.drawItem([...clients.values()]);
  const zone = random.drawItem(state.zones.filter((candidate) => !mode || candidate.mode === mode));
  const stay = random.drawStay(state.now);
  const plates = random.drawPlates(truckCount);
  const { payment, isDeclined } = drawPayment(random);
  const stays = Array.from({ length: dayCount }, (_, index) => ({
    start: stay.start + index * DAY,
    end: stay.end + index * DAY,
  }));
  const until = new Date(stays.at(-1).start + PORT_SUMMER_OFFSET).toISOString().slice(0, 10);
  return {
    send: () =>
      postCheckout(client, zone, {
        ...toStayInput(stay),
        payment,
        plate: truckCount === 1 ? plates[0] : undefined,
        trucks:
          truckCount === 1 ? undefined : plates.map((plate) => ({ plate, driverName: 'Luis' })),
        recurrence: dayCount === 1 ? undefined : { freq: 'daily', until },
      }),
    refusals: {
      validation_failed:
        !isEligible(state, zone, stay) || (dayCount > 1 && stay.end - stay.start > DAY),
      plate_overlap: stays.some((window) =>
        plates.some((plate) => hasPlateOverlap(state, client.user.id, plate, window)),
      ),
      pending_limit_reached: isAtPendingLimit(state, zone, client.user.id),
      zone_full: stays.some((window) => !hasSpaces(state, zone, toQuarters(window), truckCount)),
      payment_refused: isDeclined,
    },
  };
}

export const driverOperations = {
  bookStay: (model) => planCheckout(model, { mode: 'instant' }),
  requestStay: (model) => planCheckout(model, { mode: 'approval' }),
  bookSeries: (model) => planCheckout(model, { dayCount: model.random.drawInteger(2, 3) }),
  bookFleet: (model) => planCheckout(model, { truckCount: model.random.drawInteger(2, 3) }),

  claimOffer({ state, random, clients }) {
    const entry = random.drawLikelyItem(state.entries, ({ status }) => status === 'offered');
    if (!entry) return undefined;
    const zone = state.zones.find(({ id }) => id === entry.offered_zone_id) ?? state.zones[0];
    const [plate] = random.drawPlates(1);
    const { payment, isDeclined } = drawPayment(random);
    const fields = { ...toStayInput(entry), plate, payment, waitlistEntryId: entry.id };
    return {
      send: () => postCheckout(clients.get(entry.user_id), zone, fields),
      refusals: {
        offer_unavailable: entry.status !== 'offered',
        plate_overlap: hasPlateOverlap(state, entry.user_id, plate, entry),
        pending_limit_reached: isAtPendingLimit(state, zone, entry.user_id),
        payment_refused: isDeclined,
      },
    };
  },

  joinWaitlist({ state, random, clients }) {
    const client = random.drawItem([...clients.values()]);
    const zone = random.drawChance(70) ? random.drawItem(state.zones) : undefined;
    const stays = [
      random.drawStay(state.now),
      ...state.bookings.filter(
        (booking) => isLive(booking) && booking.start > state.now && !booking.extends_booking_id,
      ),
    ];
    const candidates = stays.map(({ start, end, equipment }) => ({
      start,
      end,
      equipment,
      zone_id: zone?.id ?? null,
    }));
    const entry = random.drawLikelyItem(
      candidates,
      (candidate) => (!zone || isEligible(state, zone, candidate)) && !isBookable(state, candidate),
    );
    if (!entry) return undefined;
    const ownEntries = state.entries.filter((other) => other.user_id === client.user.id);
    return {
      send: () => postWaitlistEntry(client, zone, toStayInput(entry)),
      refusals: {
        validation_failed: zone && !isEligible(state, zone, entry),
        waitlist_limit_reached: ownEntries.length >= 5,
        waitlist_duplicate: ownEntries.some((other) =>
          Object.keys(entry).every((key) => other[key] === entry[key]),
        ),
        space_available: isBookable(state, entry),
      },
    };
  },

  leaveWaitlist({ state, random, clients }) {
    const entry = random.drawItem(state.entries);
    return (
      entry && {
        send: () => clients.get(entry.user_id).delete(`/waitlist/${entry.id}`),
        refusals: {},
      }
    );
  },

  cancelBooking({ state, random, clients }) {
    const booking = random.drawLikelyItem(state.bookings, isLive);
    if (!booking) return undefined;
    const scope = random.drawItem(['one', 'later']);
    const deadline = booking.start - getZoneOf(state, booking).cancel_window_hours * HOUR;
    return {
      send: () => postCancellation(clients.get(booking.user_id), booking, scope),
      refusals: {
        invalid_booking_state: !isLive(booking),
        cancel_window_closed:
          booking.status === 'active' || (booking.status === 'confirmed' && state.now > deadline),
      },
    };
  },

  extendBooking({ state, random, clients }) {
    const booking = random.drawLikelyItem(state.bookings, isBooked);
    if (!booking) return undefined;
    const zone = getZoneOf(state, booking);
    const end = booking.end + (random.drawDuration(0, 8) || MINUTE);
    const payment = random.drawChance(25) ? buildBankPayment() : buildCardPayment();
    return {
      send: () =>
        clients
          .get(booking.user_id)
          .post(`/bookings/${booking.id}/extend`, { end: new Date(end), payment }),
      refusals: {
        invalid_booking_state: !isBooked(booking) || booking.owed_cents > 0,
        extension_pending: findOpenExtension(state, booking),
        plate_overlap: hasPlateOverlap(state, booking.user_id, booking.plate, {
          start: booking.end,
          end,
        }),
        pending_limit_reached: isAtPendingLimit(state, zone, booking.user_id),
        zone_full: !hasSpaces(state, zone, {
          from: ceilQuarter(booking.end),
          to: ceilQuarter(end),
        }),
      },
    };
  },

  changePlate({ state, random, clients }) {
    const booking = random.drawLikelyItem(state.bookings, isLive);
    if (!booking) return undefined;
    const [plate] = random.drawPlates(1);
    const window = {
      start: booking.start,
      end: (findOpenExtension(state, booking) ?? booking).end,
    };
    return {
      send: () => clients.get(booking.user_id).patch(`/bookings/${booking.id}`, { plate }),
      refusals: {
        invalid_booking_state:
          !isLive(booking) || booking.checked_in_at || booking.extends_booking_id,
        plate_overlap:
          plate !== booking.plate && hasPlateOverlap(state, booking.user_id, plate, window),
      },
    };
  },

  leaveEarly({ state, random, clients }) {
    const booking = random.drawLikelyItem(state.bookings, ({ status }) => status === 'active');
    return (
      booking && {
        send: () => clients.get(booking.user_id).post(`/bookings/${booking.id}/leave`),
        refusals: { invalid_booking_state: booking.status !== 'active' },
      }
    );
  },

  repayDebt({ state, random, clients }) {
    const booking = random.drawItem(state.bookings.filter((candidate) => candidate.owed_cents > 0));
    const { payment, isDeclined } = drawPayment(random);
    return (
      booking && {
        send: () => postRepayment(clients.get(booking.user_id), booking, { payment }),
        refusals: { payment_refused: isDeclined },
      }
    );
  },
};
