import { eq, getTableColumns } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { findDatabaseError } from '@/server/db/errors';
import { packColumns } from '@/server/db/packColumns';
import { queueUpdate } from '@/server/db/preparedWrites';
import { queueStatement } from '@/server/db/statementQueue';
import { runTransaction } from '@/server/db/transaction';
import { users } from '@/server/features/accounts/tables';
import { bookings } from '@/server/features/bookings/tables';
import { payments } from '@/server/features/payments/tables';
import { getZone } from '@/server/features/zones/queries';
import { zones } from '@/server/features/zones/tables';
import { setUpLot } from '@/test/support/lot';
import { bookStay } from '@/test/support/parking';

const NOT_NULL_VIOLATION = '23502';
const { server, driver, zone } = setUpLot();

async function getZoneName(db = server.context.db) {
  return (await getZone(db, zone.id)).name;
}

test('a read sees the write queued before it', async () => {
  const name = await runTransaction(server.context.db, async (tx) => {
    queueUpdate(tx, zones, zone.id, { name: 'Renamed' });
    return getZoneName(tx);
  });

  expect(name).toBe('Renamed');
});

test('a failed queued write is reported instead of the aborted read after it', async () => {
  const error = await runTransaction(server.context.db, async (tx) => {
    queueUpdate(tx, zones, zone.id, { name: null });
    return getZoneName(tx);
  }).catch((rejection) => rejection);

  expect(findDatabaseError(error).code).toBe(NOT_NULL_VIOLATION);
});

test.each([
  ['in PostgreSQL', (tx) => tx.$client.query('select 1 / 0')],
  ['to encode', (tx) => tx.$client.query('select $1::json', [{ count: 1n }])],
  ["the driver's validation", (tx) => tx.$client.query({ text: 'select', values: 'not an array' })],
])('a last queued statement that fails %s rolls back', async (_name, sendFailingStatement) => {
  const transaction = runTransaction(server.context.db, async (tx) => {
    queueUpdate(tx, zones, zone.id, { name: 'Renamed' });
    queueStatement(tx, () => sendFailingStatement(tx));
  });

  await expect(transaction).rejects.toThrow();
  expect(await getZoneName()).toBe(zone.name);
});

test.each(Object.entries({ users, zones, bookings, payments }))(
  'a packed row of %s equals the plain row',
  async (_name, table) => {
    const { db } = server.context;
    await bookStay(driver, zone);
    const [expectedRow] = await db.select().from(table);

    const [{ row }] = await db
      .select({ row: packColumns(getTableColumns(table)) })
      .from(table)
      .where(eq(table.id, expectedRow.id));

    expect(row).toEqual(expectedRow);
  },
);
