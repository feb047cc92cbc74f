import { expect, test } from 'vitest';
import { expectError, setUpLot } from '@/test/support/lot';
import {
  bookStay,
  buildStay,
  parsePortTime,
  postCheckout,
  SERIES,
  STAY,
  STAY_TOTAL_CENTS,
} from '@/test/support/parking';

const { server, driver, staff, zone } = setUpLot();
const SERIES_QUERY = { start: SERIES.start, end: SERIES.end, ...SERIES.recurrence };

const searchZones = async (query = {}) =>
  (await server.guest.get('/zones', { ...STAY, ...query })).body.items;
const getQuote = async (query) => (await server.guest.get(`/zones/${zone.id}/quote`, query)).body;

test('only zones that take both the size and the power are listed', async () => {
  await server.createZone({ name: 'Both', sizes: ['reefer53'], power: ['none', 'reefer480V'] });
  await server.createZone({ name: 'Power only', sizes: ['bobtail'], power: ['reefer480V'] });

  expect(await searchZones({ equipment: 'reefer53', power: 'reefer480V' })).toMatchObject([
    { name: 'Both' },
  ]);
});

test('zones with a free space come first, cheapest first', async () => {
  await server.createZone({ name: 'A', hourlyRateCents: 900 });
  await server.createZone({ name: 'B', hourlyRateCents: 700 });
  await bookStay(driver, zone);

  expect(await searchZones()).toMatchObject([
    { name: 'B' },
    { name: 'A' },
    { id: zone.id, freeSpaces: 0 },
  ]);
});

test('a long search sees a booking on a day in its middle', async () => {
  await bookStay(driver, zone, buildStay('2027-06-15', '08:00', '09:00'));

  expect(await searchZones({ end: parsePortTime('2027-07-01 08:00') })).toMatchObject([
    { freeSpaces: 0 },
  ]);
});

test('a series search names the full dates and prices every stay', async () => {
  await bookStay(driver, zone, buildStay('2027-06-17', '20:00', '22:00'));

  expect(await searchZones(SERIES_QUERY)).toMatchObject([
    { freeSpaces: 0, fullDates: ['2027-06-17'], quote: { totalCents: 6616 } },
  ]);
});

test('an invalid search is refused with its field', async () => {
  const cases = [
    [{ start: undefined }, { start: 'required' }],
    [{ end: 'tomorrow' }, { end: 'invalid_instant' }],
    [{ end: STAY.start }, { end: 'stay_too_short' }],
    [{ equipment: 'van' }, { equipment: 'invalid' }],
    [{ freq: 'daily' }, { until: 'required' }],
  ];

  for (const [query, fields] of cases)
    expectError(await server.guest.get('/zones', { ...STAY, ...query }), 'validation_failed', {
      fields,
    });
});

test('a quote shows when the daily cap applies', async () => {
  const { quote } = await getQuote(buildStay('2027-06-01', '08:00', '18:00'));

  expect(quote.lines).toMatchObject([
    { hours: 10, days: 1, capApplied: true, subtotalCents: 3000, taxCents: 308 },
  ]);
});

test('a quote gives the cancellation deadline', async () => {
  expect((await getQuote(STAY)).occurrences).toEqual([
    { ...STAY, cancelDeadline: parsePortTime('2027-06-01 06:00') },
  ]);
});

test('a fleet quote covers every truck on the dates that are not skipped', async () => {
  const result = await getQuote({
    ...SERIES_QUERY,
    truckCount: 2,
    skipDates: '2027-06-03,2027-06-17',
  });

  expect(result).toMatchObject({
    fullDates: ['2027-06-10', '2027-06-24'],
    quote: { totalCents: 4 * STAY_TOTAL_CENTS },
  });
});

test('a retired zone cannot be found, quoted or booked', async () => {
  await staff.patch(`/zones/${zone.id}`, { retired: true });

  expect(await searchZones()).toEqual([]);
  expect((await getQuote(STAY)).error.code).toBe('not_found');
  expectError(await postCheckout(driver, zone), 'not_found');
});
