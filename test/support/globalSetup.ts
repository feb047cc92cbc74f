import { getDatabaseUrl } from '@/dev/server/databases';
import { connectDatabase } from '@/server/db/connection';
import { createLogger } from '@/server/logger';

/** Exits with one line when PostgreSQL is unreachable, rather than failing every test. */
export default async function prepareDatabaseAccess() {
  // No test restarts PostgreSQL, so commits need not wait for the disk.
  process.env.PGOPTIONS ??= '-c synchronous_commit=off';
  try {
    const db = await connectDatabase(getDatabaseUrl('postgres'), 1, createLogger('silent'));
    await db.$client.end();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
