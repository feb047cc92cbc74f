import type { PoolClient } from 'pg';
import { wrapClient, type Database, type Transaction } from './connection';
import { isDeadlock } from './errors';
import { assertQueuedStatementsSent, waitForQueuedStatements } from './statementQueue';

// Drizzle's own transaction() builds a new instance each time, which would discard the prepared
// queries cached for the client.
const transactionsByClient = new WeakMap<PoolClient, Transaction>();

async function attemptTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx =
    transactionsByClient.get(client) ?? Object.assign(wrapClient(client), { queuedStatements: [] });
  transactionsByClient.set(client, tx);
  let isBroken = false;
  try {
    await client.query('begin isolation level read committed');
    const result = await work(tx);
    // Not waiting for the last replies keeps locks from being held across a round trip. After a
    // failed statement, PostgreSQL answers COMMIT by rolling back.
    await assertQueuedStatementsSent(tx);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    // A queued statement's error replaces the result, or the error that it caused in `work`.
    await waitForQueuedStatements(tx).finally(() => client.release(isBroken));
  }
}

/**
 * Runs `work` in a transaction, and once more after a deadlock. `work` must query only through
 * `tx` and call no outside service.
 */
export async function runTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await attemptTransaction(db, work);
  } catch (error) {
    if (!isDeadlock(error)) throw error;
    return attemptTransaction(db, work);
  }
}
