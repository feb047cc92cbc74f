import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS, QUARTER_HOUR_MS } from '@/contract/rules/portTime';
import { postCancellation, queryRows, setUpLot } from '@/test/support/lot';
import { bookStay, buildStay, getFreeSpaces, postCheckout } from '@/test/support/parking';

const { server, driver, otherDriver, staff, zone } = setUpLot();

/** Resolves with the number of responses for each status. */
async function raceCheckouts(target, checkoutCount) {
  const clients = await Promise.all(
    Array.from({ length: checkoutCount }, () => server.createUser()),
  );
  const responses = await Promise.all(clients.map((client) => postCheckout(client, target)));
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test.each([
  [10, 1],
  [200, 10],
])(
  '%i racing checkouts for %i spaces give one booking and one charge for each space',
  async (checkoutCount, totalSpaces) => {
    await staff.patch(`/zones/${zone.id}`, { totalSpaces });

    expect(await raceCheckouts(zone, checkoutCount)).toEqual({
      201: totalSpaces,
      409: checkoutCount - totalSpaces,
    });
    expect(await queryRows(server, 'select from bookings')).toHaveLength(totalSpaces);
    expect(await server.processor.listBookEntries()).toHaveLength(totalSpaces);
  },
);

test.each([
  ['10:45', '12:00', 409],
  ['11:00', '13:00', 201],
  ['07:00', '08:00', 201],
  ['07:00', '08:01', 409],
])('beside a stay from 08:00 to 11:00, %s to %s answers %i', async (startTime, endTime, status) => {
  await bookStay(driver, zone);

  expect(
    (await postCheckout(otherDriver, zone, buildStay('2027-06-01', startTime, endTime))).status,
  ).toBe(status);
});

test('a stay takes every quarter hour that it touches', async () => {
  await bookStay(driver, zone, buildStay('2027-06-01', '08:00', '11:05'));

  expect(await getFreeSpaces(driver, zone, buildStay('2027-06-01', '11:10', '13:00'))).toBe(0);
});

test('free spaces follow the peak use, not the count of overlapping bookings', async () => {
  await staff.patch(`/zones/${zone.id}`, { totalSpaces: 2 });
  await bookStay(driver, zone, buildStay('2027-06-01', '08:00', '10:00'));
  await bookStay(otherDriver, zone, buildStay('2027-06-01', '10:00', '12:00'));

  expect(await getFreeSpaces(driver, zone, buildStay('2027-06-01', '08:00', '12:00'))).toBe(1);
});

test('the ledger equals a brute-force recount of the accepted bookings', async () => {
  const totalSpaces = 3;
  const originMs = Date.parse('2027-06-02T00:00Z');
  const windowArbitrary = fc
    .tuple(
      fc.nat(3 * 1440),
      fc.oneof(fc.integer({ min: 60, max: 300 }), fc.integer({ min: 60, max: 4000 })),
    )
    .map(([startMinute, minutes]) => ({
      start: new Date(originMs + startMinute * MINUTE_MS),
      end: new Date(originMs + (startMinute + minutes) * MINUTE_MS),
    }));
  const stepArbitrary = fc.record({
    stay: windowArbitrary,
    probe: windowArbitrary,
    cancelsOldest: fc.nat(3).map((value) => value === 3),
  });

  function recountFreeSpaces(stays, { start, end }) {
    let peak = 0;
    for (
      let quarterMs = start - (start % QUARTER_HOUR_MS);
      quarterMs < end;
      quarterMs += QUARTER_HOUR_MS
    ) {
      const inQuarter = stays.filter(
        (stay) => stay.start < quarterMs + QUARTER_HOUR_MS && stay.end > quarterMs,
      );
      peak = Math.max(peak, inQuarter.length);
    }
    return totalSpaces - peak;
  }

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 12 }),
    async (steps) => {
      const client = await server.createUser();
      const target = await server.createZone({ name: randomUUID(), totalSpaces });
      const accepted = [];
      for (const [index, { stay, probe, cancelsOldest }] of steps.entries()) {
        const { status, body } = await postCheckout(client, target, {
          ...stay,
          plate: `PL${index}`,
        });
        expect(status).toBe(recountFreeSpaces(accepted, stay) > 0 ? 201 : 409);
        if (status === 201) accepted.push({ ...stay, id: body.bookings[0].id });
        if (cancelsOldest) await postCancellation(client, accepted.shift());

        const query = { start: probe.start.toISOString(), end: probe.end.toISOString() };
        expect(await getFreeSpaces(client, target, query)).toBe(recountFreeSpaces(accepted, probe));
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 12 });
});
