import { beforeEach, describe, expect, test } from 'vitest';
import {
  expectError,
  listNoticePayloads,
  postCancellation,
  postCheckIn,
  postExtension,
  postStaffCancellation,
  setUpLot,
} from '@/test/support/lot';
import {
  bookStay,
  buildStay,
  getBooking,
  getFreeSpaces,
  STAY,
  STAY_TOTAL_CENTS,
  TEST_NOW,
} from '@/test/support/parking';

const { server, driver, otherDriver, staff, zone, setPortTime } = setUpLot();
let booking;

beforeEach(async () => {
  ({ booking } = await bookStay(driver, zone));
});

const countNotices = async (kind) => (await listNoticePayloads(server, driver, kind)).length;
const patchPlate = (plate) => driver.patch(`/bookings/${booking.id}`, { plate });

test.each([
  ['07:59', 'confirmed', null],
  ['08:00', 'active', '1'],
])('at %s the stay is %s with space number %s', async (time, status, spaceNo) => {
  await setPortTime(`2027-06-01 ${time}`);

  expect(await getBooking(driver, booking)).toMatchObject({ status, spaceNo });
});

test('a back-to-back stay gets the number of the one that ends', async () => {
  const next = await bookStay(otherDriver, zone, {
    ...buildStay('2027-06-01', '11:00', '13:00'),
    plate: 'NEXT1',
  });

  await server.setClock(STAY.start);
  await server.setClock(STAY.end);

  expect((await getBooking(otherDriver, next.booking)).spaceNo).toBe('1');
});

test('simultaneous sweeps start a stay once', async () => {
  await server.clock.moveTo(new Date(STAY.start));

  await Promise.all([server.runDueWork(), server.runDueWork()]);

  expect(await countNotices('stay_started')).toBe(1);
});

test.each([
  ['stay_starts_soon', ['06:59', '07:00', '07:30']],
  ['stay_ends_soon', ['10:29', '10:30', '10:45']],
])('the %s reminder is sent once, on time', async (kind, times) => {
  const counts = [];
  for (const time of times) {
    await setPortTime(`2027-06-01 ${time}`);
    counts.push(await countNotices(kind));
  }

  expect(counts).toEqual([0, 1, 1]);
});

test('an extension gets an end reminder of its own', async () => {
  await setPortTime('2027-06-01 10:30');
  await postExtension(driver, booking, '2027-06-01 13:00');

  await setPortTime('2027-06-01 12:30');

  expect(await countNotices('stay_ends_soon')).toBe(2);
});

describe('after downtime over the whole stay', () => {
  beforeEach(() => setPortTime('2027-06-03 00:00'));

  test('the timeline has each event at its due time', async () => {
    expect((await getBooking(driver, booking)).timeline).toMatchObject([
      { event: 'confirmed', at: TEST_NOW },
      { event: 'started', at: STAY.start },
      { event: 'completed', at: STAY.end },
    ]);
  });

  test('no outdated reminder is sent', async () => {
    for (const kind of ['stay_starts_soon', 'stay_started', 'stay_ends_soon'])
      expect(await countNotices(kind), kind).toBe(0);
  });
});

describe('a cancellation', () => {
  test('is refunded in full at exactly the deadline', async () => {
    await server.setClock('2027-06-01T06:00:00-07:00');

    expect((await postCancellation(driver, booking)).body).toMatchObject({
      bookings: [{ status: 'cancelled' }],
      refundCents: STAY_TOTAL_CENTS,
    });
  });

  test('is refused one second later', async () => {
    await server.setClock('2027-06-01T06:00:01-07:00');

    expect((await getBooking(driver, booking)).cancelPreview).toBeNull();
    expectError(await postCancellation(driver, booking), 'cancel_window_closed');
  });

  test('follows the terms of the booking, not later ones of the zone', async () => {
    await staff.patch(`/zones/${zone.id}`, { hourlyRateCents: 900, cancelWindowHours: 48 });

    expect((await postCancellation(driver, booking)).body.refundCents).toBe(STAY_TOTAL_CENTS);
  });

  test('refunds once when the driver and staff cancel at once', async () => {
    await Promise.all([postCancellation(driver, booking), postStaffCancellation(staff, booking)]);
    await server.runDueWork();

    expect(await server.processor.listBookEntries()).toMatchObject([
      { refundedCents: STAY_TOTAL_CENTS },
    ]);
  });
});

describe('a plate change', () => {
  test('is normalized and recorded', async () => {
    await patchPlate('new-1');

    expect(await getBooking(driver, booking)).toMatchObject({
      plate: 'NEW1',
      timeline: [{ event: 'confirmed' }, { event: 'plate_changed', note: 'NEW1' }],
    });
  });

  test('is refused when the new plate has an overlapping stay', async () => {
    await bookStay(driver, await server.createZone({ name: 'Rail Lot' }), { plate: 'NEW1' });

    expectError(await patchPlate('NEW1'), 'plate_overlap');
  });

  test('is refused after check-in', async () => {
    await server.setClock(STAY.start);
    await postCheckIn(staff, booking);

    expectError(await patchPlate('NEW1'), 'invalid_booking_state');
  });
});

describe('leaving early', () => {
  test('frees the space without a refund', async () => {
    await setPortTime('2027-06-01 09:20');

    await driver.post(`/bookings/${booking.id}/leave`);

    expect(await getBooking(driver, booking)).toMatchObject({
      status: 'completed',
      payments: [{ refundedCents: 0 }],
    });
    expect(await getFreeSpaces(driver, zone, buildStay('2027-06-01', '09:00', '11:00'))).toBe(1);
  });

  test('is refused before the start', async () => {
    expectError(await driver.post(`/bookings/${booking.id}/leave`), 'invalid_booking_state');
  });
});

test('the trucks of a fleet order share one reminder', async () => {
  const dispatcher = await server.createUser({ role: 'dispatcher' });
  const fleetZone = await server.createZone({ name: 'Fleet Lot', totalSpaces: 2 });
  const trucks = ['TRK1', 'TRK2'].map((plate) => ({ plate, driverName: 'Luis Ortega' }));
  await bookStay(dispatcher, fleetZone, { plate: undefined, trucks });

  await setPortTime('2027-06-01 07:30');

  expect(await listNoticePayloads(server, dispatcher, 'stay_starts_soon')).toMatchObject([
    { bookingCount: 2 },
  ]);
});
