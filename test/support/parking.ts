import { randomUUID } from 'node:crypto';
import { toInstant } from '@/contract/rules/portTime';
import { TEST_BANK_ACCOUNT, TEST_CARDS } from '@/dev/server/testCards';

export const PORT_TIME_ZONE = 'America/Los_Angeles';

/** Converts `YYYY-MM-DD HH:mm` in port time to an ISO 8601 instant. */
export function parsePortTime(text) {
  const [date, time] = text.split(' ');
  return toInstant(date, time, PORT_TIME_ZONE).toISOString();
}

export function buildStay(date, startTime, endTime) {
  return { start: parsePortTime(`${date} ${startTime}`), end: parsePortTime(`${date} ${endTime}`) };
}

export const TEST_NOW = parsePortTime('2027-05-31 12:00');

/** Three hours, which cost STAY_TOTAL_CENTS in the default zone. */
export const STAY = buildStay('2027-06-01', '08:00', '11:00');
export const STAY_TOTAL_CENTS = 1654;

/** Four Thursdays. */
export const SERIES = {
  ...buildStay('2027-06-03', '18:00', '21:00'),
  recurrence: { freq: 'weekly', until: '2027-06-24' },
};

/** One space at $5 an hour with a $30 cap, booked at once, cancellable until 2 h before. */
export function buildZoneInput(fields = {}) {
  return {
    name: 'Pier Lot',
    lat: 33.7595,
    lon: -118.2405,
    polygon: {
      type: 'Polygon',
      coordinates: [
        [
          [-118.242, 33.758],
          [-118.239, 33.758],
          [-118.239, 33.761],
          [-118.242, 33.761],
          [-118.242, 33.758],
        ],
      ],
    },
    sizes: ['bobtail', 'chassis20', 'chassis40', 'chassis45', 'reefer53'],
    power: ['none'],
    totalSpaces: 1,
    hourlyRateCents: 500,
    dailyCapCents: 3000,
    mode: 'instant',
    cancelWindowHours: 2,
    ...fields,
  };
}

export function buildCardPayment(number = TEST_CARDS.pays) {
  return { card: { number, expMonth: 12, expYear: 2034, cvc: '123', holderName: 'Ana Reyes' } };
}

export function buildBankPayment() {
  return { bank: { ...TEST_BANK_ACCOUNT, holderName: 'Ana Reyes', consent: true } };
}

/** Posts a checkout for STAY with a card that pays, and resolves with the response. */
export function postCheckout(client, zone, fields = {}, idempotencyKey = randomUUID()) {
  const body = {
    zoneId: zone.id,
    ...STAY,
    plate: '8ABC123',
    equipment: 'chassis40',
    power: 'none',
    payment: buildCardPayment(),
    ...fields,
  };
  return client.post('/bookings', body, { 'idempotency-key': idempotencyKey });
}

/** `postCheckout` that must succeed. Resolves with `{ booking, bookings, payment }`. */
export async function bookStay(client, zone, fields = {}) {
  const { status, body } = await postCheckout(client, zone, fields);
  if (status !== 201) throw new Error(`Checkout failed with ${status}: ${JSON.stringify(body)}`);
  return { ...body, booking: body.bookings[0] };
}

/** Resolves with the response. */
export function postWaitlistEntry(client, zone, fields = {}) {
  return client.post('/waitlist', {
    zoneId: zone?.id,
    ...STAY,
    equipment: 'chassis40',
    power: 'none',
    ...fields,
  });
}

export async function getFreeSpaces(client, zone, stay = STAY) {
  const { body } = await client.get('/zones', stay);
  return body.items.find(({ id }) => id === zone.id).freeSpaces;
}

export async function getBooking(client, booking) {
  return (await client.get(`/bookings/${booking.id}`)).body;
}
