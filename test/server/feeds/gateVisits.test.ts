import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { gateVisits } from '@/server/features/feeds/tables';
import { terminalReadings } from '@/server/features/terminals/tables';
import { addTerminal, createFeed, listItems } from '@/test/support/feeds';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const NOON_MS = Date.parse('2027-06-01T12:00:00Z');

const server = setUpTestServer({ now: '2027-06-02T06:00:00Z' });
const getTerminal = async () => (await listItems(server, '/terminals'))[0];
const listReadings = () =>
  server.context.db.select().from(terminalReadings).orderBy(terminalReadings.observedAt);
let feed;

beforeEach(async () => {
  feed = await createFeed(server, 'gate-visits', {}, (await addTerminal(server)).id);
});

function formatMinute(minutesAfterNoon) {
  return minutesAfterNoon === null
    ? null
    : new Date(NOON_MS + minutesAfterNoon * 60_000).toISOString();
}

function buildVisit(id, joinedMinute, gateInMinute, gateOutMinute) {
  return {
    id,
    joinedAt: formatMinute(joinedMinute),
    gateInAt: formatMinute(gateInMinute),
    gateOutAt: formatMinute(gateOutMinute),
  };
}

test('wait and turn time are medians, dated by the last gate event', async () => {
  await feed.deliver([
    buildVisit('a', 0, 10, 40),
    buildVisit('b', 0, 14, 49),
    buildVisit('c', -80, 12, 62),
  ]);
  expect(await getTerminal()).toMatchObject({
    pregateWaitMin: 14,
    turnTimeMin: 35,
    updatedAt: formatMinute(62),
  });
});

test('visits from more than an hour earlier do not count', async () => {
  await feed.deliver([buildVisit('a', -200, -150, -70), buildVisit('b', 0, 5, null)]);
  expect(await getTerminal()).toMatchObject({ pregateWaitMin: 5, turnTimeMin: null });
});

test('without a recent entry, the wait is that of the trucks that left', async () => {
  await feed.deliver(buildVisit('a', 0, 25, 145));
  expect(await getTerminal()).toMatchObject({ pregateWaitMin: 25, turnTimeMin: 120 });
});

test('a later row completes a visit, and an earlier one does not undo that', async () => {
  for (const gateOutMinute of [null, 40, null])
    await feed.deliver(buildVisit('a', 0, 10, gateOutMinute));
  expect(await server.context.db.select().from(gateVisits)).toMatchObject([
    { gateOutAt: new Date(formatMinute(40)) },
  ]);
});

test('a truck that is still in line gives no reading', async () => {
  const { body } = await feed.deliver(buildVisit('a', 0, null, null));
  expect([body.acceptedCount, await listReadings()]).toEqual([1, []]);
});

test('sending visits without ids twice changes nothing', async () => {
  const visits = [buildVisit(undefined, 0, 10, 40), buildVisit(undefined, 2, 10, 45)];
  expect((await feed.deliver(visits)).body.changedCount).toBe(2);
  expect((await feed.deliver(visits)).body.changedCount).toBe(0);
});

test.each([
  [buildVisit('a', 20, 10, 40), 'is before joinedAt'],
  [buildVisit('a', 0, 10, 5), 'is before gateInAt'],
  [buildVisit('a', 0, 10, 800), 'more than 12 hours'],
  [buildVisit('a', 0, null, 40), 'gateInAt has no value'],
  [buildVisit('a', 1000, 1050, 1100), 'is in the future'],
])('impossible visit %# is rejected with the cause', async (visit, message) => {
  expect((await feed.deliver(visit)).body.error.message).toContain(message);
});

test('a long file that breaks off keeps its saved batches and says how many rows they hold', async () => {
  const visits = Array.from({ length: 6000 }, (_, id) => buildVisit(id, 0, 10, 40));
  const { status, body } = await feed.deliver(JSON.stringify(visits).slice(0, -20));

  const storedCount = await server.context.db.$count(gateVisits);
  expect([status, body.error.message]).toEqual([
    400,
    expect.stringContaining(`The first ${storedCount} good rows were kept`),
  ]);
  expect(await getTerminal()).toMatchObject({ pregateWaitMin: 10, turnTimeMin: 30 });
});

test('concurrent partial deliveries give the same readings as one complete delivery', async () => {
  const { db } = server.context;
  async function deriveReadings(deliveries) {
    await Promise.all([db.delete(gateVisits), db.delete(terminalReadings)]);
    const responses = await Promise.all(deliveries.map((visits) => feed.deliver(visits)));
    expect(responses.map(({ status }) => status)).toEqual(deliveries.map(() => 200));
    return listReadings();
  }

  const durations = fc.array(fc.tuple(fc.nat(200), fc.nat(60), fc.nat(120)), {
    minLength: 6,
    maxLength: 30,
  });
  const property = fc.asyncProperty(durations, async (rows) => {
    const visits = rows.map(([joined, wait, turn], id) =>
      buildVisit(id, joined, joined + wait, joined + wait + turn),
    );
    const parts = [0, 1, 2].map((part) => visits.filter(({ id }) => id % 3 === part));
    expect(await deriveReadings(parts)).toEqual(await deriveReadings([visits]));
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});
