import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { listDemoOrders } from '@/dev/demo/parking/orders';
import { seedParking } from '@/dev/demo/parking/seedParking';
import { DEMO_ZONES } from '@/dev/demo/parking/zones';
import { signInDemoUser } from '@/test/support/demoLogins';
import { parsePortTime, PORT_TIME_ZONE, postCheckout, TEST_NOW } from '@/test/support/parking';
import { startTestServer } from '@/test/support/testServer';

const SEED_TIMEOUT_MS = 60_000;
const TONIGHT = {
  start: parsePortTime('2027-05-31 20:00'),
  end: parsePortTime('2027-06-01 06:00'),
};
const ORDER_COUNT = listDemoOrders(new Date(TEST_NOW), PORT_TIME_ZONE).length;

async function startServerForTest(now = TEST_NOW) {
  const server = await startTestServer({ now });
  onTestFinished(() => server.stop());
  return server;
}

async function expectCompleteSeed(server) {
  expect(server.logLines.filter((line) => line.includes('step skipped'))).toEqual([]);
  expect(await server.processor.listBookEntries()).toHaveLength(ORDER_COUNT);
  expect(await server.findAuditProblems()).toEqual([]);
}

describe('after two concurrent seeds', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer();
    await Promise.all([seedParking(server.context), seedParking(server.context)]);
    await server.runDueWork();
  }, SEED_TIMEOUT_MS);
  afterAll(() => server.stop());

  test('each order exists once and the audit is clean', () => expectCompleteSeed(server));

  test('the outbox is empty', async () => {
    expect(await server.outbox.listMessages()).toEqual([]);
  });

  test('one zone is full tonight', async () => {
    const { body } = await server.guest.get('/zones', TONIGHT);

    expect(body.items.filter(({ freeSpaces }) => freeSpaces === 0)).toMatchObject([
      { name: DEMO_ZONES.cannery.name },
    ]);
  });

  test.each(['active', 'upcoming', 'past', 'requests'])(
    'the driver has bookings under %s',
    async (tab) => {
      const driver = await signInDemoUser(server, 'driver');

      expect((await driver.get('/bookings', { tab })).body.items).not.toEqual([]);
    },
  );

  test('the dispatcher is on the waitlist', async () => {
    const dispatcher = await signInDemoUser(server, 'dispatcher');

    expect((await dispatcher.get('/waitlist')).body.items).toMatchObject([{ status: 'waiting' }]);
  });

  test.each([
    ['/gate/bookings', { list: 'overstaying' }],
    ['/staff/owed', {}],
  ])('staff find one booking in %s %o', async (path, query) => {
    const staff = await signInDemoUser(server, 'staff');

    expect((await staff.get(path, query)).body.items).toHaveLength(1);
  });

  test("the driver's default plate is free tonight", async () => {
    const driver = await signInDemoUser(server, 'driver');
    const { body } = await driver.get('/zones', TONIGHT);
    const fullZone = body.items.find(({ freeSpaces }) => freeSpaces === 0);

    const response = await postCheckout(driver, fullZone, {
      ...TONIGHT,
      plate: driver.user.defaultPlate,
    });

    // The plate is checked before capacity, and the refusal leaves the shared seed unchanged.
    expect(response.body.error.code).toBe('zone_full');
  });
});

test.each(['2027-03-14 03:01', '2027-11-07 23:59'])(
  'the seed completes at %s',
  { timeout: SEED_TIMEOUT_MS },
  async (time) => {
    const server = await startServerForTest(parsePortTime(time));

    await seedParking(server.context);

    await expectCompleteSeed(server);
  },
);

test('an interrupted seed resumes', { timeout: SEED_TIMEOUT_MS }, async () => {
  const server = await startServerForTest();
  const pool = server.context.db.$client;
  await pool.query(`alter table bookings add constraint interruption check (status <> 'rejected')`);
  await expect(seedParking(server.context)).rejects.toThrow();
  await pool.query('alter table bookings drop constraint interruption');

  await seedParking(server.context);

  await expectCompleteSeed(server);
});
