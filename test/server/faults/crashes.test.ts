import { expect, test, vi } from 'vitest';
import { queryRows } from '@/test/support/lot';
import { bookStay, getBooking, parsePortTime } from '@/test/support/parking';
import { FAULT_SIZES, setUpCluster } from './cluster';
import { createWorkload } from './workload';

const { server, services, startProcess, unlockKilledWorkers, expectBooksToMatch } = setUpCluster();

const PROCESSOR_OPERATIONS = ['createPayment', 'capturePayment', 'createRefund'];

/** Resolves while a charge, a capture or a refund is in flight, each in turn. */
async function waitForProcessorCall(faultIndex) {
  const { requests } = services.hyperswitch;
  const expectedOperation = PROCESSOR_OPERATIONS[faultIndex % PROCESSOR_OPERATIONS.length];
  const expectedCount = 1 + (faultIndex % 4);
  requests.length = 0;
  await vi.waitUntil(
    () =>
      requests.filter(({ operation }) => operation === expectedOperation).length >= expectedCount,
    { interval: 5, timeout: 30_000 },
  );
}

async function expectRecovery(target, { allowedStatuses }) {
  await target.setClock(parsePortTime('2027-05-31 12:05'));

  const statuses = new Map(
    (await queryRows(server, 'select id, status from bookings')).map(({ id, status }) => [
      id,
      status,
    ]),
  );
  expect(allowedStatuses.size).toBeGreaterThan(0);
  for (const [bookingId, allowed] of allowedStatuses)
    expect(allowed).toContain(statuses.get(bookingId));
  await vi.waitFor(expectBooksToMatch, { timeout: 30_000 });
}

test('SIGKILL loses no acknowledged booking and leaves no charge without a booking or refund', async () => {
  const workload = await createWorkload(server);

  for (let killIndex = 0; killIndex < FAULT_SIZES.kills; killIndex++) {
    const target = await startProcess();
    await workload.runDuring(target, async () => {
      await waitForProcessorCall(killIndex);
      await target.stop('SIGKILL');
    });
  }

  await unlockKilledWorkers();
  await expectRecovery(await startProcess(), workload);
});

test('the process survives and recovers when its database connections are cut', async () => {
  const workload = await createWorkload(server);
  const target = await startProcess();

  await workload.runDuring(target, async () => {
    for (let cutIndex = 0; cutIndex < FAULT_SIZES.kills; cutIndex++) {
      await waitForProcessorCall(0);
      await queryRows(
        server,
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = 'fault-server'`,
      );
    }
    await waitForProcessorCall(2);
  });

  await unlockKilledWorkers();
  await expectRecovery(target, workload);
});

test('a day of downtime ends the missed stays and requests', async () => {
  const driver = await server.createUser();
  const before = await startProcess();
  const stay = await bookStay(before.connectAs(driver), await server.createZone());
  const approvalZone = await server.createZone({ name: 'Secure Lot', mode: 'approval' });
  const request = await bookStay(before.connectAs(driver), approvalZone, { plate: 'OTHER1' });
  await before.stop('SIGKILL');

  await server.clock.moveTo(new Date(parsePortTime('2027-06-01 12:00')));
  const client = (await startProcess()).connectAs(driver);

  await vi.waitFor(
    async () => {
      expect((await getBooking(client, stay.booking)).status).toBe('completed');
      expect((await getBooking(client, request.booking)).status).toBe('expired');
      expect(services.hyperswitch.books.listBookEntries()).toMatchObject([
        { status: 'succeeded' },
        { status: 'voided' },
      ]);
    },
    { timeout: 30_000 },
  );
});
