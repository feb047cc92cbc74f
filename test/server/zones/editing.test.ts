import { describe, expect, test } from 'vitest';
import { expectError, postClosure, postStaffCancellation, setUpLot } from '@/test/support/lot';
import {
  bookStay,
  buildStay,
  buildZoneInput,
  getFreeSpaces,
  postCheckout,
  STAY,
  TEST_NOW,
} from '@/test/support/parking';

const { server, driver, otherDriver, staff, zone, setPortTime } = setUpLot({ totalSpaces: 2 });

const patchZone = (fields) => staff.patch(`/zones/${zone.id}`, fields);

async function bookBothSpaces() {
  return [
    (await bookStay(driver, zone, { plate: 'AA1' })).booking,
    (await bookStay(driver, zone, { plate: 'BB2' })).booking,
  ];
}

function expectStranded(response, bookings) {
  expectError(response, 'bookings_stranded', { details: { bookingCount: bookings.length } });
  const listIds = (items) => items.map(({ id }) => id).sort();
  expect(listIds(response.body.error.details.bookings)).toEqual(listIds(bookings));
}

test('a created zone can be booked', async () => {
  const { body } = await staff.post('/zones', buildZoneInput({ name: 'Rail Lot' }));

  expect((await bookStay(driver, body)).booking.zoneName).toBe('Rail Lot');
});

test("a zone's position defaults to the center of its outline", async () => {
  const { body } = await staff.post(
    '/zones',
    buildZoneInput({ name: 'Rail Lot', lat: undefined, lon: undefined }),
  );

  expect(body).toMatchObject({
    lat: expect.closeTo(33.7595, 4),
    lon: expect.closeTo(-118.2405, 4),
  });
});

test('an invalid zone is refused with its fields', async () => {
  const response = await staff.post(
    '/zones',
    buildZoneInput({ sizes: [], totalSpaces: 0, hourlyRateCents: 1.5 }),
  );

  expectError(response, 'validation_failed', {
    fields: { sizes: 'required', totalSpaces: 'too_small', hourlyRateCents: 'invalid' },
  });
});

test('an edit changes only the given fields', async () => {
  const original = (await server.guest.get(`/zones/${zone.id}`)).body;

  expect((await patchZone({ name: 'North Lot' })).body).toEqual({ ...original, name: 'North Lot' });
});

test('staff still see a retired zone', async () => {
  await patchZone({ retired: true });

  expect((await staff.get('/staff/zones')).body.items).toMatchObject([
    { id: zone.id, retiredAt: TEST_NOW },
  ]);
});

test('a larger zone takes more bookings on a full day', async () => {
  await bookBothSpaces();

  await patchZone({ totalSpaces: 3 });

  expect((await postCheckout(otherDriver, zone)).status).toBe(201);
});

test('a size below the peak lists only the bookings at that peak', async () => {
  const bookings = await bookBothSpaces();
  await bookStay(driver, zone, buildStay('2027-06-01', '11:00', '13:00'));

  expectStranded(await patchZone({ totalSpaces: 1 }), bookings);
});

test.each([[{ retired: true }], [{ sizes: ['bobtail'] }], [{ power: ['120V'] }]])(
  'the edit %j lists the booking that it would strand',
  async (fields) => {
    const { bookings } = await bookStay(driver, zone);

    expectStranded(await patchZone(fields), bookings);
  },
);

test('a space number in use cannot be removed', async () => {
  const [first, second] = await bookBothSpaces();
  await server.setClock(STAY.start);
  await postStaffCancellation(staff, first);

  expectStranded(await patchZone({ totalSpaces: 1 }), [second]);
});

test('a smaller size applies to the rest of a day that was fuller earlier', async () => {
  await bookBothSpaces();
  await setPortTime('2027-06-01 12:00');
  await patchZone({ totalSpaces: 1 });
  const afternoon = buildStay('2027-06-01', '14:00', '16:00');
  await bookStay(driver, zone, afternoon);

  expectError(await postCheckout(otherDriver, zone, afternoon), 'zone_full');
});

describe('a closure', () => {
  const listClosures = async () => (await staff.get(`/zones/${zone.id}/closures`)).body.items;

  test('takes its spaces until it is lifted', async () => {
    const { body } = await postClosure(staff, zone, STAY, 2);
    expect(await getFreeSpaces(driver, zone)).toBe(0);

    await staff.delete(`/closures/${body.id}`);
    expect(await getFreeSpaces(driver, zone)).toBe(2);
  });

  test('is listed until it ends', async () => {
    const { body } = await postClosure(staff, zone, STAY);
    expect(await listClosures()).toEqual([body]);

    await server.setClock(STAY.end);
    expect(await listClosures()).toEqual([]);
  });

  test('lists the bookings that it would strand', async () => {
    const { bookings } = await bookStay(driver, zone);

    expectStranded(
      await postClosure(staff, zone, buildStay('2027-06-01', '10:00', '14:00'), 2),
      bookings,
    );
  });

  test('cannot exceed the size of the zone', async () => {
    expectError(await postClosure(staff, zone, STAY, 3), 'validation_failed', {
      fields: { spaces: 'too_large' },
    });
  });

  test('is lifted only once', async () => {
    const { body } = await postClosure(staff, zone, STAY);
    await staff.delete(`/closures/${body.id}`);

    expectError(await staff.delete(`/closures/${body.id}`), 'not_found');
  });
});

test('occupancy is the peak of each port date', async () => {
  await bookBothSpaces();
  await bookStay(driver, zone, buildStay('2027-06-02', '20:00', '23:00'));

  const { body } = await staff.get(`/zones/${zone.id}/occupancy`, { dayCount: 4 });

  expect(body.items).toEqual([
    { date: '2027-05-31', peakUse: 0 },
    { date: '2027-06-01', peakUse: 2 },
    { date: '2027-06-02', peakUse: 1 },
    { date: '2027-06-03', peakUse: 0 },
  ]);
});
