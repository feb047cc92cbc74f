import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { defaults, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '@/server/OperatorError';

/** The pool or a transaction. */
export type Queryable = NodePgDatabase;
export type Database = Queryable & { $client: Pool };
export type Transaction = Queryable & { $client: PoolClient; queuedStatements: Promise<unknown>[] };

// pg reads $USER, which services and containers often lack; libpq asks the operating system.
defaults.user ??= userInfo().username;

export function wrapClient<Client extends Pool | PoolClient>(
  client: Client,
): Queryable & { $client: Client } {
  return Object.assign(
    drizzle<Record<string, never>, Pool | PoolClient>(client, { casing: 'snake_case' }),
    { $client: client },
  );
}

export function createPool(url: string | undefined, poolSize: number, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 15_000,
    lock_timeout: 10_000,
    statement_timeout: 60_000,
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    // A client sends each statement without waiting for the reply to the one before.
    pipeline: true,
  });
  // The pool listens only to idle clients. Without a listener of its own, a borrowed client that
  // loses its connection raises an uncaught exception.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', (error) => logger.debug({ error }, 'Idle database client removed'));
  return pool;
}

/** Opens a pool and checks that the server answers. */
export async function connectDatabase(
  url: string,
  poolSize: number,
  logger: Logger,
): Promise<Database> {
  const pool = createPool(url, poolSize, logger);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
      { cause: error },
    );
  }
  return wrapClient(pool);
}
