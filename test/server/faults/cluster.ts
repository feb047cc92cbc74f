import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { createApiClient } from '@/test/support/apiClient';
import { startHyperswitchServer } from '@/test/support/hyperswitch/server';
import { queryRows } from '@/test/support/lot';
import { startPushServers } from '@/test/support/pushServers';
import { startServerProcess } from '@/test/support/serverProcess';
import { setUpTestServer } from '@/test/support/setUpTestServer';
import { startSmtpServer } from '@/test/support/smtpServer';

const QUICK_SIZES = { racingCheckouts: 100, kills: 3, outageMs: 1000, serviceTimeoutMs: '1500' };
// An empty timeout setting leaves the production default.
const FULL_SIZES = { racingCheckouts: 500, kills: 50, outageMs: 60_000, serviceTimeoutMs: '' };

/** `npm run test:faults` selects the full sizes. */
export const FAULT_SIZES = import.meta.env.MODE === 'full' ? FULL_SIZES : QUICK_SIZES;

const BUNDLE_PATH = `dist/fault-server-${process.pid}.js`;
// Widens the interval in which a kill finds a call in flight.
const PROCESSOR_DELAY_MS = 20;

/**
 * Real server processes on one database, with outside services that outlive them. `server` only
 * creates test data and runs the audit after each test.
 */
export function setUpCluster() {
  const server = setUpTestServer();
  const services = {};
  const processes = [];

  beforeAll(async () => {
    await build({
      entryPoints: ['test/server/faults/serverEntry.ts'],
      outfile: BUNDLE_PATH,
      bundle: true,
      platform: 'node',
      packages: 'external',
    });
    services.hyperswitch = await startHyperswitchServer({ delayMs: PROCESSOR_DELAY_MS });
    services.smtp = await startSmtpServer();
    services.push = await startPushServers();
  });
  beforeEach(() => {
    services.hyperswitch.reset();
    services.smtp.received.length = 0;
    services.push.fcm.messages.length = 0;
  });
  afterEach(async () => {
    await Promise.all(processes.splice(0).map((serverProcess) => serverProcess.stop()));
    await unlockKilledWorkers();
  });
  afterAll(() =>
    Promise.all([rm(BUNDLE_PATH), ...Object.values(services).map((service) => service.stop())]),
  );

  async function startProcess(environment = {}) {
    const serverProcess = await startServerProcess(BUNDLE_PATH, {
      ...Object.assign({}, ...Object.values(services).map((service) => service.environment)),
      DATABASE_URL: server.databaseUrl,
      PGAPPNAME: 'fault-server',
      ...environment,
    });
    processes.push(serverProcess);
    const guest = createApiClient(serverProcess.url);
    return {
      ...serverProcess,
      guest,
      connectAs: ({ token }) => createApiClient(serverProcess.url, token),
      /** Moves the shared clock and runs the due work in this process. */
      async setClock(now) {
        expect((await guest.post('/dev/clock', { now })).status).toBe(200);
        await server.clock.moveTo(new Date(now));
      },
    };
  }

  /** Stands for the five real minutes after which a running server does the same. */
  function unlockKilledWorkers() {
    return queryRows(
      server,
      'select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))',
    );
  }

  /** The processor must keep, for each order, exactly the price of its standing bookings. */
  async function expectBooksToMatch() {
    const rows = await queryRows(
      server,
      `select order_no, sum(total_cents)::int as cents from bookings
       where status in ('confirmed', 'active', 'completed') group by order_no`,
    );
    const keptCents = {};
    for (const {
      orderNo,
      status,
      amountCents,
      refundedCents,
    } of services.hyperswitch.books.listBookEntries()) {
      if (status !== 'succeeded' || amountCents === refundedCents) continue;
      keptCents[orderNo] = (keptCents[orderNo] ?? 0) + amountCents - refundedCents;
    }
    expect(keptCents).toEqual(Object.fromEntries(rows.map((row) => [row.order_no, row.cents])));
    expect(
      await queryRows(server, 'select id, operation from payments where operation is not null'),
    ).toEqual([]);
  }

  return { server, services, startProcess, unlockKilledWorkers, expectBooksToMatch };
}
