import { beforeEach, describe, expect, test } from 'vitest';
import { toPortDate } from '@/contract/rules/portTime';
import {
  expectError,
  getNetChargedCents,
  listNoticePayloads,
  listStatuses,
  postCancellation,
  setUpLot,
} from '@/test/support/lot';
import {
  bookStay,
  buildStay,
  getBooking,
  parsePortTime,
  PORT_TIME_ZONE,
  postCheckout,
  SERIES,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';

const { server, driver, otherDriver, zone, setPortTime } = setUpLot();
const listPortDates = (bookings) =>
  bookings.map(({ start }) => toPortDate(new Date(start), PORT_TIME_ZONE));

describe('across a clock change', () => {
  async function bookAt(portTime, fields) {
    await setPortTime(portTime);
    return bookStay(await server.createUser(), zone, fields);
  }

  test('an overnight stay is priced by elapsed time', async () => {
    const { booking } = await bookAt('2027-03-13 12:00', {
      start: parsePortTime('2027-03-13 23:00'),
      end: parsePortTime('2027-03-14 04:00'),
    });

    expect(booking.totalCents).toBe(2205);
  });

  test("a stay uses the offset of its own date, not today's", async () => {
    const { booking } = await bookAt('2027-11-01 12:00', buildStay('2027-11-08', '08:00', '11:00'));

    expect(booking.start).toBe('2027-11-08T16:00:00.000Z');
  });

  test('a weekly series keeps its port time', async () => {
    const { bookings } = await bookAt('2027-03-01 12:00', {
      ...buildStay('2027-03-07', '15:00', '18:00'),
      recurrence: { freq: 'weekly', until: '2027-03-21' },
    });

    expect(bookings.map(({ start }) => start.slice(5, 16))).toEqual([
      '03-07T23:00',
      '03-14T22:00',
      '03-21T22:00',
    ]);
  });
});

test('a series books its port dates with one order and one charge', async () => {
  const { bookings, payment } = await bookStay(driver, zone, SERIES);

  expect(listPortDates(bookings)).toEqual(['2027-06-03', '2027-06-10', '2027-06-17', '2027-06-24']);
  expect(new Set(bookings.map(({ orderNo }) => orderNo))).toEqual(new Set([payment.orderNo]));
  expect(await server.processor.listBookEntries()).toMatchObject([{ amountCents: 6616 }]);
});

test.each([
  ['2027-06-23', 3],
  ['2028-05-25', 52],
])('a weekly series until %s has %i stays', async (until, stayCount) => {
  const { bookings } = await bookStay(driver, zone, {
    ...SERIES,
    recurrence: { freq: 'weekly', until },
  });

  expect(bookings).toHaveLength(stayCount);
});

test.each([
  ['2028-06-01', 'too_many_occurrences'],
  ['2027-06-02', 'until_before_start'],
  ['2027-06-31', 'invalid_date'],
])('a weekly series until %s is refused as %s', async (until, fieldError) => {
  const response = await postCheckout(driver, zone, {
    ...SERIES,
    recurrence: { freq: 'weekly', until },
  });

  expectError(response, 'validation_failed', { fields: { 'recurrence.until': fieldError } });
});

test('a daily series of stays longer than a day is refused', async () => {
  const response = await postCheckout(driver, zone, {
    end: parsePortTime('2027-06-02 09:00'),
    recurrence: { freq: 'daily', until: '2027-06-05' },
  });

  expectError(response, 'validation_failed', {
    fields: { 'recurrence.freq': 'occurrences_overlap' },
  });
});

describe('when one date is full', () => {
  beforeEach(async () => {
    await bookStay(otherDriver, zone, buildStay('2027-06-17', '18:00', '21:00'));
  });

  test('the refusal names it, and nothing is booked or charged', async () => {
    expectError(await postCheckout(driver, zone, SERIES), 'zone_full', {
      details: { fullDates: ['2027-06-17'] },
    });
    expect((await driver.get('/bookings')).body.items).toEqual([]);
    expect(await getNetChargedCents(server)).toBe(STAY_TOTAL_CENTS);
  });

  test('the other dates can be booked', async () => {
    const { bookings } = await bookStay(driver, zone, { ...SERIES, skipDates: ['2027-06-17'] });

    expect(listPortDates(bookings)).toEqual(['2027-06-03', '2027-06-10', '2027-06-24']);
  });
});

describe('cancelling the third stay', () => {
  let bookings;

  beforeEach(async () => {
    ({ bookings } = await bookStay(driver, zone, SERIES));
  });

  test('is previewed for both scopes', async () => {
    expect((await getBooking(driver, bookings[2])).cancelPreview).toEqual({
      one: { bookingCount: 1, refundCents: 1654 },
      later: { bookingCount: 2, refundCents: 3308 },
    });
  });

  test('alone keeps the fourth', async () => {
    await postCancellation(driver, bookings[2]);

    expect(await listStatuses(driver, bookings)).toEqual([
      'confirmed',
      'confirmed',
      'cancelled',
      'confirmed',
    ]);
  });

  test('and later ones refunds two stays', async () => {
    await postCancellation(driver, bookings[2], 'later');
    await server.runDueWork();

    expect(await listStatuses(driver, bookings)).toEqual([
      'confirmed',
      'confirmed',
      'cancelled',
      'cancelled',
    ]);
    expect((await getBooking(driver, bookings[0])).payments).toMatchObject([
      { status: 'partially_refunded', refundedCents: 3308 },
    ]);
    expect(await getNetChargedCents(server)).toBe(3308);
  });

  test('and later ones leaves the first two their reminders and starts', async () => {
    await postCancellation(driver, bookings[2], 'later');

    for (const date of listPortDates(bookings)) {
      await setPortTime(`${date} 17:00`);
      await setPortTime(`${date} 18:00`);
    }

    const expected = [{ bookingId: bookings[0].id }, { bookingId: bookings[1].id }];
    expect(await listNoticePayloads(server, driver, 'stay_starts_soon')).toMatchObject(expected);
    expect(await listNoticePayloads(server, driver, 'stay_started')).toMatchObject(expected);
  });
});
