import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import type { Transaction } from './connection';

/**
 * Sends a statement whose result is not needed, without waiting for its reply. PostgreSQL runs a
 * connection's statements in order, so every later statement of `tx` sees its effect. If it fails,
 * `runTransaction` rolls back and rejects with its error.
 */
export function queueStatement(tx: Transaction, sendStatement: () => Promise<unknown>): void {
  // Corking puts all statements of this tick in one socket write.
  const { stream } = tx.$client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());

  const statement = sendStatement();
  // Marks a rejection as handled until `waitForQueuedStatements` reports it.
  statement.catch(() => undefined);
  tx.queuedStatements.push(statement);
}

/**
 * Rejects if a queued statement could not be sent, as when a parameter cannot be encoded. PostgreSQL
 * never learns of such a failure, and would commit without the statement. It involves no I/O, so it
 * is known by the next turn of the event loop.
 */
export async function assertQueuedStatementsSent(tx: Transaction): Promise<void> {
  await Promise.race([Promise.all(tx.queuedStatements), waitForNextTurn()]);
}

/** Rejects with the first failure. Later ones only say that the transaction is aborted. */
export async function waitForQueuedStatements(tx: Transaction): Promise<void> {
  for (const statement of tx.queuedStatements.splice(0)) await statement;
}
