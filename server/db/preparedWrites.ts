import { hash } from 'node:crypto';
import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './connection';
import { definePreparedQuery } from './preparedQuery';
import { getFirstRow } from './rows';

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

export async function insertRow<Table extends PgTable>(
  db: Queryable,
  table: Table,
  values: Table['$inferInsert'],
): Promise<void> {
  const write = getPreparedWrite(
    db,
    `insert ${getTableName(table)}`,
    values,
    (connection, placeholders) => connection.insert<PgTable>(table).values(placeholders),
  );
  await write.execute(values);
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
      connection.insert<PgTable>(table).values(placeholders).returning(),
  );
  return getFirstRow((await write.execute(values)) as Table['$inferSelect'][]);
}

export async function updateRows<Table extends PgTable & { id: PgColumn }>(
  db: Queryable,
  table: Table,
  rows: { id: string }[],
  changes: Partial<Table['$inferInsert']>,
): Promise<void> {
  const write = getPreparedWrite(
    db,
    `update ${getTableName(table)}`,
    changes,
    (connection, placeholders) =>
      connection
        .update<PgTable>(table)
        .set(placeholders)
        .where(sql`${table.id} = any(${sql.placeholder('rowIds')})`),
  );
  await write.execute({ ...changes, rowIds: rows.map(({ id }) => id) });
}
