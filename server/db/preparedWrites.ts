import { hash } from 'node:crypto';
import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queryable, Transaction } from './connection';
import { packColumns } from './packColumns';
import { definePreparedQuery } from './preparedQuery';
import { getFirstRow } from './rows';
import { queueStatement } from './statementQueue';

// Drizzle takes longer to build a write to a wide table than PostgreSQL takes to run it. These
// functions build each write once for its set of columns. Values must be plain, not SQL.

type Values = Record<string, unknown>;
type Placeholders = Record<string, SQL>;

interface PreparedWrite {
  execute(values: Values): Promise<unknown>;
}

const preparedWrites = new Map<string, (db: Queryable) => PreparedWrite>();

function getPreparedWrite(
  db: Queryable,
  operationName: string,
  values: Values,
  buildQuery: (
    db: Queryable,
    placeholders: Placeholders,
  ) => { prepare(name: string): PreparedWrite },
): PreparedWrite {
  const columnNames = Object.keys(values).filter((name) => values[name] !== undefined);
  const cacheKey = `${operationName} ${columnNames.join()}`;
  let getWrite = preparedWrites.get(cacheKey);
  if (!getWrite) {
    // The SQL wrapper bypasses Drizzle's column encoders, which reject null for a placeholder.
    const placeholders = Object.fromEntries(
      columnNames.map((name) => [name, sql`${sql.placeholder(name)}`]),
    );
    getWrite = definePreparedQuery(hash('sha1', cacheKey), (connection) =>
      buildQuery(connection, placeholders),
    );
    preparedWrites.set(cacheKey, getWrite);
  }
  return getWrite(db);
}

export function queueInsert<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  values: Table['$inferInsert'],
): void {
  const write = getPreparedWrite(
    tx,
    `insert ${getTableName(table)}`,
    values,
    (connection, placeholders) => connection.insert<PgTable>(table).values(placeholders),
  );
  queueStatement(tx, () => write.execute(values));
}

export async function insertAndReturnRow<Table extends PgTable>(
  db: Queryable,
  table: Table,
  values: Table['$inferInsert'],
): Promise<Table['$inferSelect']> {
  const write = getPreparedWrite(
    db,
    `insert-returning ${getTableName(table)}`,
    values,
    (connection, placeholders) =>
      connection
        .insert<PgTable>(table)
        .values(placeholders)
        .returning({ row: packColumns(getTableColumns<PgTable>(table)) }),
  );
  return getFirstRow((await write.execute(values)) as { row: Table['$inferSelect'] }[]).row;
}

export function queueUpdate<Table extends PgTable & { id: PgColumn }>(
  tx: Transaction,
  table: Table,
  rowId: string,
  changes: Partial<Table['$inferInsert']>,
): void {
  const write = getPreparedWrite(
    tx,
    `update ${getTableName(table)}`,
    changes,
    (connection, placeholders) =>
      connection
        .update<PgTable>(table)
        .set(placeholders)
        .where(eq(table.id, sql.placeholder('rowId'))),
  );
  queueStatement(tx, () => write.execute({ ...changes, rowId }));
}
