import { expect, test, vi } from 'vitest';
import { joinWaitlist, postCancellation, queryRows, setUpLot } from '@/test/support/lot';
import { bookStay } from '@/test/support/parking';
import { lockZoneLedger } from '@/server/db/locks';
import { runTransaction } from '@/server/db/transaction';

const { server, driver, otherDriver, staff, zone } = setUpLot();

async function waitForBlockedBackend() {
  const blockedSql = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await queryRows(server, blockedSql)).length > 0, {
    timeout: 30_000,
    interval: 10,
  });
}

test('a cancellation waits for a zone edit without holding the ledger lock', async () => {
  const { booking } = await bookStay(driver, zone);
  await joinWaitlist(otherDriver, zone);
  let cancellation;

  await runTransaction(server.context.db, async (tx) => {
    await tx.$client.query('select from zones for update');
    cancellation = postCancellation(driver, booking);
    await waitForBlockedBackend();
    // Shorter than deadlock detection, whose retry would hide a wrong lock order.
    await tx.$client.query(`set local lock_timeout = '1ms'`);
    lockZoneLedger(tx, zone.id);
  });

  expect((await cancellation).status).toBe(200);
});

test('a zone edit does not wait for a waitlist entry that it leaves unchanged', async () => {
  await bookStay(driver, zone);
  await joinWaitlist(otherDriver, zone);

  const response = await runTransaction(server.context.db, async (tx) => {
    await tx.$client.query('select from waitlist_entries for update');
    return staff.patch(`/zones/${zone.id}`, { name: 'North Lot' });
  });

  expect(response.status).toBe(200);
});
