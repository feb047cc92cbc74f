import { beforeEach, expect, test } from 'vitest';
import { pruneFeedData } from '@/server/features/feeds/prune';
import { gateVisits } from '@/server/features/feeds/tables';
import { terminalReadings } from '@/server/features/terminals/tables';
import { vesselCalls } from '@/server/features/vessels/tables';
import { weatherObservations } from '@/server/features/weather/tables';
import { addTerminal, createFeed } from '@/test/support/feeds';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const NOW = '2027-06-01T15:00:00Z';

const server = setUpTestServer({ now: NOW });
const subtractDays = (dayCount) => new Date(Date.parse(NOW) - dayCount * 86_400_000);

beforeEach(async () => {
  await addTerminal(server);
});

async function deliverAndPrune(kind, items, table) {
  const feed = await createFeed(server, kind);
  const { body } = await feed.deliver(items.map((item) => ({ terminal: 'Pier A', ...item })));
  expect(body.changedCount).toBe(items.length);
  await pruneFeedData(server.context);
  return server.context.db.select().from(table);
}

test('gate visits are kept for 14 days', async () => {
  const visits = [13, 15].map((age) => ({ id: age, gateInAt: subtractDays(age) }));
  expect(await deliverAndPrune('gate-visits', visits, gateVisits)).toMatchObject([{ code: '13' }]);
});

test('terminal readings are kept for eight weeks', async () => {
  const readings = [1, 55, 57].map((age) => ({ observedAt: subtractDays(age), wait: age }));
  const rows = await deliverAndPrune('terminal-times', readings, terminalReadings);
  expect(rows.map(({ pregateWaitMin }) => pregateWaitMin).sort()).toEqual([1, 55]);
});

test.each([
  ['terminal-times', terminalReadings],
  ['weather', weatherObservations],
])('the newest %s reading is kept however old it is', async (kind, table) => {
  const readings = [100, 200].map((age) => ({ observedAt: subtractDays(age), wait: 5, tempC: 5 }));
  expect(await deliverAndPrune(kind, readings, table)).toMatchObject([
    { observedAt: subtractDays(100) },
  ]);
});

test('an old schedule keeps its coming calls', async () => {
  const calls = [
    { name: 'Past', eta: subtractDays(35) },
    { name: 'Coming', eta: subtractDays(-5) },
  ];
  const schedule = calls.map((call) => ({ ...call, observedAt: subtractDays(40) }));
  expect(await deliverAndPrune('vessels', schedule, vesselCalls)).toMatchObject([
    { name: 'Coming' },
  ]);
});
