import { expect, test } from 'vitest';
import {
  expectError,
  postCancellation,
  postCheckIn,
  postCheckOut,
  setUpLot,
} from '@/test/support/lot';
import { bookStay, buildStay, SERIES } from '@/test/support/parking';

const { server, driver, otherDriver, staff, zone, setPortTime } = setUpLot({ totalSpaces: 10 });

async function listPlates(client, query) {
  return (await client.get('/bookings', query)).body.items.map(({ plate }) => plate);
}

async function bookFleet(fields = {}) {
  const dispatcher = await server.createUser({ role: 'dispatcher' });
  const trucks = [
    { plate: '8ABC123', driverName: 'José Núñez', reference: 'PO-77/A' },
    { plate: '9XYZ456', driverName: 'Mei Chen' },
  ];
  return {
    dispatcher,
    ...(await bookStay(dispatcher, zone, { plate: undefined, trucks, ...fields })),
  };
}

test('each booking is in one tab', async () => {
  await bookStay(driver, zone, { plate: 'ACTIVE', ...buildStay('2027-05-31', '12:00', '14:00') });
  await bookStay(driver, zone, { plate: 'UPCOMING' });
  await postCancellation(driver, (await bookStay(driver, zone, { plate: 'PAST' })).booking);
  await bookStay(driver, await server.createZone({ name: 'Rail Lot', mode: 'approval' }), {
    plate: 'REQUESTS',
  });
  await server.runDueWork();

  for (const tab of ['active', 'upcoming', 'past', 'requests'])
    expect(await listPlates(driver, { tab })).toEqual([tab.toUpperCase()]);
});

test('an overstaying truck is listed as active until it checks out', async () => {
  const { booking } = await bookStay(driver, zone);
  await setPortTime('2027-06-01 08:00');
  await postCheckIn(staff, booking);
  await setPortTime('2027-06-01 12:00');
  expect(await listPlates(driver, { tab: 'active' })).toEqual([booking.plate]);
  expect(await listPlates(driver, { tab: 'past' })).toEqual([]);
  expect(await listPlates(otherDriver, { tab: 'active' })).toEqual([]);

  await postCheckOut(staff, booking);

  expect(await listPlates(driver, { tab: 'active' })).toEqual([]);
  expect(await listPlates(driver, { tab: 'past' })).toEqual([booking.plate]);
});

test("another user's booking is neither listed nor found", async () => {
  const { booking } = await bookStay(driver, zone);

  expect(await listPlates(otherDriver, {})).toEqual([]);
  expectError(await otherDriver.get(`/bookings/${booking.id}`), 'not_found');
});

test.each([
  ['upcoming stays soonest first', 'upcoming', 1],
  ['all bookings latest first', undefined, -1],
])('pages list %s, each once', async (_name, tab, direction) => {
  const { dispatcher, bookings } = await bookFleet(SERIES);
  const listedIds = [];
  let cursor;
  do {
    const { body } = await dispatcher.get('/bookings', { tab, limit: 3, cursor });
    listedIds.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);

  const sorted = bookings.sort((a, b) =>
    a.start + a.id < b.start + b.id ? -direction : direction,
  );
  expect(listedIds).toEqual(sorted.map(({ id }) => id));
});

test('a malformed cursor is refused', async () => {
  expectError(await driver.get('/bookings', { cursor: 'x_y' }), 'validation_failed', {
    fields: { cursor: 'invalid' },
  });
});

test('a search by plate, driver or reference ignores case, accents and punctuation', async () => {
  const { dispatcher } = await bookFleet();

  for (const search of ['8abc-123', 'abc', 'jose nunez', 'NÚÑEZ', 'po 77a'])
    expect(await listPlates(dispatcher, { search }), search).toEqual(['8ABC123']);
});

test('a search by order number finds the whole order', async () => {
  const { dispatcher, payment } = await bookFleet();
  await bookStay(dispatcher, zone, { plate: 'OTHER1' });

  expect((await listPlates(dispatcher, { search: payment.orderNo })).sort()).toEqual([
    '8ABC123',
    '9XYZ456',
  ]);
});

test('SQL wildcards match nothing', async () => {
  await bookStay(driver, zone);

  expect(await listPlates(driver, { search: '%_' })).toEqual([]);
});
