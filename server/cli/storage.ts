import { systemClock } from '@/server/adapters/clock';
import type { StorageContext } from '@/server/context';
import { connectDatabase } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import { ApiError } from '@/server/http/ApiError';
import { createLogger } from '@/server/logger';
import { OperatorError } from '@/server/OperatorError';
import { databaseSettingsSchema, readSettings } from '@/server/settings';

/** Connects to DATABASE_URL, migrates it, runs `command` and disconnects. */
export async function runWithStorage(
  command: (context: StorageContext) => Promise<void>,
): Promise<void> {
  const settings = readSettings(databaseSettingsSchema);
  const logger = createLogger('warn', process.stderr);
  const db = await connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  try {
    await migrateDatabase(db);
    await command({ db, clock: systemClock });
  } catch (error) {
    throw error instanceof ApiError ? new OperatorError(error.message) : error;
  } finally {
    await db.$client.end();
  }
}
