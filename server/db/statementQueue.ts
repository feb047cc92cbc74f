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

/** Rejects with the first failure. Later ones only say that the transaction is aborted. */
export async function waitForQueuedStatements(tx: Transaction): Promise<void> {
  for (const statement of tx.queuedStatements.splice(0)) await statement;
}
