import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { wrapClient, type Database } from './connection';

// Relative to the package root, which is the working directory of every npm script.
export const MIGRATIONS_DIRECTORY = 'server/db/migrations';
const MIGRATION_LOCK_ID = 7_210_001;

/** Applies pending migrations. Safe when several processes start at once. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query('set lock_timeout = 0; set statement_timeout = 0');
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(wrapClient(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({
      connectionString: db.$client.options.connectionString,
      logger: new Logger(() => () => undefined),
    });
  } finally {
    // Closing the connection drops the lock and the changed timeouts.
    client.release(true);
  }
}
