import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectDatabase } from '@/server/db/connection';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '@/server/db/migrate';
import { findAuditProblems } from '@/server/features/audit/audit';
import { findBookings } from '@/server/features/bookings/queries';
import { toBooking } from '@/server/features/bookings/views';
import { createLogger } from '@/server/logger';
import { TEST_NOW } from '@/test/support/parking';
import { createTestDatabase } from '@/test/support/testServer';

const RELEASES = [{ version: '1.0.0', migrationCount: 1 }];

async function applyFirstMigrations(db, migrationCount) {
  const directory = await mkdtemp(join(tmpdir(), 'drayside-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.slice(0, migrationCount);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrate(db, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

async function readAllTables({ $client: pool }) {
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = (await pool.query(`select * from ${tablename} order by 1, 2`)).rows;
  }
  return rowsByTable;
}

describe.each(RELEASES)('a database from release $version', ({ version, migrationCount }) => {
  let database, db, expectedRows;

  beforeAll(async () => {
    database = await createTestDatabase();
    db = await connectDatabase(database.url, 2, createLogger('silent'));
    await applyFirstMigrations(db, migrationCount);
    await db.$client.query(
      await readFile(join(import.meta.dirname, `release-${version}.sql`), 'utf8'),
    );
    expectedRows = await readAllTables(db);
    await migrateDatabase(db);
  });

  afterAll(async () => {
    await db.$client.end();
    await database.drop();
  });

  test('keeps every stored value', async () => {
    expect(await readAllTables(db)).toMatchObject(expectedRows);
  });

  test('has readable bookings', async () => {
    const statuses = (await findBookings(db, undefined)).map((record) => toBooking(record).status);

    expect(statuses).toEqual(['confirmed', 'pending_approval', 'confirmed', 'cancelled']);
  });

  test('passes the audit', async () => {
    expect(await findAuditProblems({ db, clock: { now: () => new Date(TEST_NOW) } })).toEqual([]);
  });
});
