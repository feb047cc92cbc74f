import { randomUUID } from 'node:crypto';
import { toSearchText } from '@/contract/rules/searchText';
import type { Queryable } from '@/server/db/connection';
import { isConstraintViolation } from '@/server/db/errors';
import { insertTerminal } from '../terminals/editing';
import { terminals, type TerminalRow } from '../terminals/tables';
import { MAX_TERMINALS } from './limits';
import type { FieldSpec } from './parsing/columns';
import { memoize } from './parsing/memoize';
import type { Row } from './parsing/Row';

export const TERMINAL_FIELD: FieldSpec = {
  description: "the terminal's name or code; optional with --terminal",
  aliases: ['terminal name', 'terminal code', 'terminal id'],
};

export type TerminalIdentity = Pick<TerminalRow, 'id' | 'name' | 'code'>;

export interface TerminalDirectory {
  /** Call it after all other checks, so that a rejected row adds no terminal. */
  resolveTerminal(row: Row<'terminal'>): Promise<TerminalIdentity>;
}

interface DirectoryOptions {
  /** The only terminal that rows may name, and the one that they default to. */
  terminalId?: string | null;
  addTerminals?: boolean;
  isDryRun?: boolean;
}

/** Indexes terminals by the search text of their name, code and id. A name wins over a code. */
export async function loadTerminalIndex(db: Queryable): Promise<Map<string, TerminalIdentity>> {
  const { id, name, code } = terminals;
  const rows = await db.select({ id, name, code }).from(terminals);
  const index = new Map<string, TerminalIdentity>();
  for (const column of ['id', 'code', 'name'] as const) {
    for (const row of rows) index.set(toSearchText(row[column] ?? ''), row);
  }
  index.delete('');
  return index;
}

export async function createTerminalDirectory(
  db: Queryable,
  { terminalId, addTerminals, isDryRun }: DirectoryOptions,
): Promise<TerminalDirectory> {
  let index = await loadTerminalIndex(db);
  const getKey = memoize(toSearchText);

  async function addTerminal(name: string): Promise<void> {
    if (isDryRun) {
      index.set(toSearchText(name), { id: randomUUID(), name, code: null });
      return;
    }
    // The code keeps the feed working after staff replace an abbreviation with the full name.
    const code = /^[A-Z0-9]{1,8}$/.test(name) ? name : null;
    await insertTerminal(db, { name, code }).catch((error: unknown) => {
      const isAddedConcurrently = ['name', 'code'].some((column) =>
        isConstraintViolation(error, `terminals_${column}_unique`),
      );
      if (!isAddedConcurrently) throw error;
    });
    index = await loadTerminalIndex(db);
  }

  return {
    async resolveTerminal(row) {
      const name = row.getText('terminal', 80) ?? '';
      const key = getKey(name) || getKey(terminalId ?? row.rejectMissing('terminal'));
      if (terminalId && index.get(key)?.id !== terminalId) {
        row.rejectValue('terminal', 'is not the terminal to which this feed is limited');
      }
      if (addTerminals && !index.has(key)) {
        if (new Set(index.values()).size >= MAX_TERMINALS) {
          row.rejectValue('terminal', `would exceed the limit of ${MAX_TERMINALS} terminals`);
        }
        await addTerminal(name);
        row.notes.push(`new terminal ${name}`);
      }
      return (
        index.get(key) ??
        row.rejectValue('terminal', 'is unknown; create it first or add --add-terminals')
      );
    },
  };
}
