import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '@/server/db/connection';
import { runTransaction } from '@/server/db/transaction';
import { incrementReadingsRevision } from '@/server/features/terminals/readingsRevision';
import {
  terminalReadings,
  terminals,
  type TerminalReadingRow,
} from '@/server/features/terminals/tables';
import { upsertRows } from '../upsertRows';

export type ReadingValues = Omit<TerminalReadingRow, 'terminalId'>;

/** Runs `write`, which returns how many readings it changed, while the terminal is locked. */
export function changeReadings(
  db: Database,
  terminalId: string,
  write: (tx: Transaction) => Promise<number>,
): Promise<number> {
  return runTransaction(db, async (tx) => {
    const { id } = terminals;
    await tx.select({ id }).from(terminals).where(eq(id, terminalId)).for('no key update');
    const changedCount = await write(tx);
    if (changedCount > 0) await incrementReadingsRevision(tx, [terminalId]);
    return changedCount;
  });
}

export function upsertReadings(
  tx: Transaction,
  terminalId: string,
  readings: ReadingValues[],
): Promise<number> {
  const rows = readings.map((reading) => ({ ...reading, terminalId }));
  return upsertRows(tx, terminalReadings, rows, { key: ['terminalId', 'observedAt'] });
}
