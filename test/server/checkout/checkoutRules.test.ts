import { beforeEach, describe, expect, test } from 'vitest';
import { TEST_CARDS } from '@/dev/server/testCards';
import { expectError, postCancellation, setUpLot } from '@/test/support/lot';
import {
  bookStay,
  buildCardPayment,
  buildStay,
  getFreeSpaces,
  parsePortTime,
  postCheckout,
  SERIES,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';

const { server, driver, otherDriver, staff, zone, setPortTime } = setUpLot({
  totalSpaces: 3,
  sizes: ['bobtail', 'chassis40'],
});

test('invalid input is refused with its field', async () => {
  const cases = [
    [buildStay('2027-05-31', '11:59', '14:00'), { start: 'start_in_past' }],
    [buildStay('2030-06-01', '08:00', '11:00'), { start: 'start_too_far' }],
    [buildStay('2027-06-01', '08:00', '08:59'), { end: 'stay_too_short' }],
    [{ end: parsePortTime('2027-07-01 08:01') }, { end: 'stay_too_long' }],
    [{ start: '0001-01-01T00:00:00Z' }, { start: 'invalid_instant' }],
    [{ start: '2027-06-01 08:00' }, { start: 'invalid_instant' }],
    [{ plate: 'A' }, { plate: 'invalid_plate' }],
    [{ plate: undefined }, { plate: 'required' }],
    [{ equipment: 'reefer53' }, { equipment: 'equipment_not_supported' }],
    [{ power: '240V' }, { power: 'power_not_supported' }],
    [{ reference: 'load\u0000' }, { reference: 'invalid' }],
    [{ skipDates: ['2027-06-01'] }, { skipDates: 'too_large' }],
    [{ payment: undefined }, { payment: 'required' }],
    [
      { payment: buildCardPayment('4242424242424241') },
      { 'payment.card.number': 'invalid_card_number' },
    ],
    [
      { payment: { card: { ...buildCardPayment().card, expMonth: 4, expYear: 27 } } },
      { 'payment.card.expMonth': 'card_expired' },
    ],
  ];

  for (const [input, fields] of cases)
    expectError(await postCheckout(driver, zone, input), 'validation_failed', { fields });
});

test('a stay may start at the top of the current port hour', async () => {
  await setPortTime('2027-06-01 23:30');

  const response = await postCheckout(driver, zone, {
    start: parsePortTime('2027-06-01 23:00'),
    end: parsePortTime('2027-06-02 02:00'),
  });

  expect(response.status).toBe(201);
});

test('a card that demands 3-D Secure is refused with that reason', async () => {
  const response = await postCheckout(driver, zone, {
    payment: buildCardPayment(TEST_CARDS.needsAuthentication),
  });

  expectError(response, 'payment_refused', { details: { kind: 'authentication_required' } });
});

test('a free stay needs no payment method', async () => {
  await staff.patch(`/zones/${zone.id}`, { hourlyRateCents: 0 });

  const { booking } = await bookStay(driver, zone, { payment: undefined });

  expect(booking).toMatchObject({ status: 'confirmed', totalCents: 0 });
  expect(await server.processor.listBookEntries()).toEqual([]);
});

describe('a booked plate', () => {
  let booking;

  beforeEach(async () => {
    ({ booking } = await bookStay(driver, zone));
  });

  test('cannot be booked by the same account for an overlapping time in any zone', async () => {
    const response = await postCheckout(driver, await server.createZone({ name: 'Rail Lot' }), {
      plate: '8abc-123',
    });

    expectError(response, 'plate_overlap', {
      details: { plate: '8ABC123', orderNo: booking.orderNo },
    });
  });

  test('can be booked by another account', async () => {
    expect((await postCheckout(otherDriver, zone)).status).toBe(201);
  });

  test('can be booked again after a cancellation', async () => {
    await postCancellation(driver, booking);

    expect((await postCheckout(driver, zone)).status).toBe(201);
  });
});

test('simultaneous checkouts for one plate make one booking', async () => {
  const responses = await Promise.all([postCheckout(driver, zone), postCheckout(driver, zone)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

describe('a fleet checkout', () => {
  const buildTrucks = (truckCount) =>
    Array.from({ length: truckCount }, (_, index) => ({
      plate: `TRK${index}`,
      driverName: `Driver ${index}`,
    }));

  async function postFleet(trucks, fields = {}) {
    const dispatcher = await server.createUser({ role: 'dispatcher' });
    return postCheckout(dispatcher, zone, { plate: undefined, trucks, ...fields });
  }

  test('books each truck with its own details under one charge', async () => {
    const [first, second] = buildTrucks(2);

    const { body } = await postFleet(
      [first, { ...second, equipment: 'bobtail', reference: 'L-2' }],
      { reference: 'L-1' },
    );

    expect(body.bookings).toMatchObject([
      { ...first, equipment: 'chassis40', reference: 'L-1' },
      { ...second, equipment: 'bobtail', reference: 'L-2' },
    ]);
    expect(await server.processor.listBookEntries()).toMatchObject([
      { amountCents: 2 * STAY_TOTAL_CENTS },
    ]);
  });

  test('is all or nothing', async () => {
    expectError(await postFleet(buildTrucks(4)), 'zone_full', {
      details: { fullDates: ['2027-06-01'] },
    });
    expect(await getFreeSpaces(driver, zone)).toBe(3);
  });

  test('refuses a repeated plate', async () => {
    const response = await postFleet([...buildTrucks(1), { plate: 'trk-0', driverName: 'Luis' }]);

    expectError(response, 'validation_failed', { fields: { 'trucks.1.plate': 'duplicate_plate' } });
  });

  test('refuses more than 25 trucks', async () => {
    expectError(await postFleet(buildTrucks(26)), 'validation_failed', {
      fields: { trucks: 'too_large' },
    });
  });

  test('is for dispatchers only', async () => {
    expectError(
      await postCheckout(driver, zone, { plate: undefined, trucks: buildTrucks(2) }),
      'forbidden',
    );
  });

  test('takes the largest order, 25 trucks on 52 dates', async () => {
    await staff.patch(`/zones/${zone.id}`, { totalSpaces: 25 });

    const { body } = await postFleet(buildTrucks(25), {
      ...SERIES,
      recurrence: { freq: 'weekly', until: '2028-05-25' },
    });

    expect(body.payment.amountCents).toBe(25 * 52 * STAY_TOTAL_CENTS);
  });

  test('refuses an order above $1,000,000', async () => {
    await staff.patch(`/zones/${zone.id}`, { hourlyRateCents: 100_000, dailyCapCents: 10_000_000 });

    expectError(
      await postFleet(buildTrucks(2), { end: parsePortTime('2027-07-01 08:00') }),
      'order_too_large',
    );
  });
});
