import { escapeIdentifier, type Pool } from 'pg';
import { connectDatabase } from '@/server/db/connection';
import { findDatabaseError } from '@/server/db/errors';
import { createLogger } from '@/server/logger';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/drayside_dev';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** The address of the database `name` on the same server as DEV_DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function runWithPool(url: string, work: (pool: Pool) => Promise<unknown>): Promise<void> {
  const { $client: pool } = await connectDatabase(url, 1, createLogger('silent'));
  try {
    await work(pool);
  } finally {
    await pool.end();
  }
}

export function createDatabase(name: string): Promise<void> {
  return runWithPool(getDatabaseUrl('postgres'), (pool) =>
    pool.query(`create database ${escapeIdentifier(name)}`),
  );
}

export function dropDatabase(name: string): Promise<void> {
  return runWithPool(getDatabaseUrl('postgres'), (pool) =>
    pool.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  try {
    await runWithPool(DEV_DATABASE_URL, () => Promise.resolve());
  } catch (error) {
    if (findDatabaseError(error)?.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await createDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  }
}
