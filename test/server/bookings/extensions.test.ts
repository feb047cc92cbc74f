import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import {
  expectError,
  getNetChargedCents,
  listStatuses,
  postApproval,
  postCancellation,
  postExtension,
  postRejection,
  setUpLot,
} from '@/test/support/lot';
import {
  bookStay,
  buildCardPayment,
  buildStay,
  getBooking,
  getFreeSpaces,
  parsePortTime,
  STAY,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';

const { server, faults, driver, otherDriver, staff, zone, setPortTime } = setUpLot();
const NEW_END = '2027-06-01 13:00';
const EXTENSION_CENTS = 1102;
let booking;

beforeEach(async () => {
  ({ booking } = await bookStay(driver, zone));
});

const getQuote = async () =>
  (await driver.get(`/bookings/${booking.id}/extension-quote`, { end: parsePortTime(NEW_END) }))
    .body;
const getAddedFreeSpaces = () =>
  getFreeSpaces(driver, zone, buildStay('2027-06-01', '11:00', '13:00'));

test("an extension costs the whole stay's price less what was paid", async () => {
  const { body } = await postExtension(driver, booking, NEW_END);

  expect(body).toMatchObject({
    booking: { id: booking.id, end: parsePortTime(NEW_END), totalCents: 2756 },
    payment: { amountCents: EXTENSION_CENTS, orderNo: booking.orderNo },
  });
});

test("the quote uses the booking's rates, not the zone's new ones", async () => {
  await staff.patch(`/zones/${zone.id}`, { hourlyRateCents: 900 });

  expect(await getQuote()).toMatchObject({ totalCents: EXTENSION_CENTS, hasSpace: true });
});

test('an extended stay keeps its space past the old end', async () => {
  await setPortTime('2027-06-01 10:00');

  await postExtension(driver, booking, NEW_END);
  await setPortTime('2027-06-01 12:00');

  expect(await getBooking(driver, booking)).toMatchObject({ status: 'active', spaceNo: '1' });
});

test('an extension within the daily cap needs no payment method', async () => {
  await postExtension(driver, booking, '2027-06-01 15:00');

  const { body } = await postExtension(driver, booking, '2027-06-01 22:00', { payment: undefined });

  expect(body).toMatchObject({
    booking: { end: parsePortTime('2027-06-01 22:00') },
    payment: { amountCents: 0 },
  });
  expect(await getNetChargedCents(server)).toBe(3308);
});

test('an extension into a full period is refused', async () => {
  await bookStay(otherDriver, zone, buildStay('2027-06-01', '12:45', '14:00'));

  expect((await getQuote()).hasSpace).toBe(false);
  expectError(await postExtension(driver, booking, NEW_END), 'zone_full');
});

test('an off-quarter end does not compete with its own extension', async () => {
  await postExtension(driver, booking, '2027-06-01 11:05');

  expect((await postExtension(driver, booking, '2027-06-01 11:10')).status).toBe(200);
});

test('a declined extension changes nothing', async () => {
  await postExtension(driver, booking, NEW_END, { payment: buildCardPayment(TEST_CARDS.declined) });

  expect(await getBooking(driver, booking)).toMatchObject(booking);
  expect(await getAddedFreeSpaces()).toBe(1);
});

test('a retry with the same key extends once', async () => {
  const headers = { 'idempotency-key': 'key-1' };
  const first = await postExtension(driver, booking, NEW_END, {}, headers);

  expect((await postExtension(driver, booking, NEW_END, {}, headers)).body).toEqual(first.body);
});

test.each([
  ['2027-06-01 11:00', 'end_not_later'],
  ['2027-07-01 08:01', 'stay_too_long'],
])('an extension to %s is refused as %s', async (portEnd, end) => {
  expectError(await postExtension(driver, booking, portEnd), 'validation_failed', {
    fields: { end },
  });
});

test('an ended stay cannot be extended', async () => {
  await server.setClock(STAY.end);

  expectError(await postExtension(driver, booking, NEW_END), 'invalid_booking_state');
});

test('cancelling an extended stay refunds both payments', async () => {
  await postExtension(driver, booking, NEW_END);

  await postCancellation(driver, booking);
  await server.runDueWork();

  expect(await getNetChargedCents(server)).toBe(0);
});

test('an extension is refunded when the stay is cancelled during its charge', async () => {
  faults.inject('chargePayment', async (chargePayment) => {
    await postCancellation(driver, booking);
    return chargePayment();
  });

  expectError(await postExtension(driver, booking, NEW_END), 'payment_refused');
  await server.runDueWork();

  expect(await getNetChargedCents(server)).toBe(0);
});

describe('in an approval zone, an extension', () => {
  let request;

  beforeEach(async () => {
    await staff.patch(`/zones/${zone.id}`, { mode: 'approval' });
    request = (await postExtension(driver, booking, NEW_END)).body.booking;
  });

  test('is a request that holds the added time', async () => {
    expect(await getBooking(driver, booking)).toMatchObject({
      end: STAY.end,
      pendingExtension: { id: request.id },
    });
    expect(await getAddedFreeSpaces()).toBe(0);
  });

  test('merges into the stay on approval', async () => {
    await postApproval(staff, request);

    expect((await driver.get('/bookings')).body.items).toMatchObject([
      { id: booking.id, end: parsePortTime(NEW_END) },
    ]);
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS + EXTENSION_CENTS);
  });

  test('leaves the stay unchanged on rejection', async () => {
    await postRejection(staff, request);

    expect(await getBooking(driver, booking)).toMatchObject({ ...booking, pendingExtension: null });
  });

  test('blocks a second one', async () => {
    expectError(await postExtension(driver, booking, '2027-06-01 14:00'), 'extension_pending');
  });

  test('is withdrawn with its stay', async () => {
    await postCancellation(driver, booking);

    expect(await getBooking(driver, request)).toMatchObject({
      status: 'cancelled',
      payments: [{ status: 'voided' }],
    });
  });

  test('expires when the stay ends', async () => {
    await server.setClock(STAY.end);

    expect(await listStatuses(driver, [booking, request])).toEqual(['completed', 'expired']);
  });
});
