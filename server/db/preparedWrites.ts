import { hash } from 'node:crypto';
import {
  eq,
  fillPlaceholders,
  getTableColumns,
  getTableName,
  sql,
  type Query,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { QueryResult, QueryResultRow } from 'pg';
import type { Transaction } from './connection';
import { packColumns, unpackColumns } from './packColumns';
import { getFirstRow } from './rows';
import { queueStatement } from './statementQueue';

// Drizzle takes longer to build a write to a wide table than PostgreSQL takes to run it. These
// functions build each write once for its set of columns. Values must be plain, not SQL.

type Values = Record<string, unknown>;

const statements = new Map<string, Query & { name: string }>();

function executeWrite<Row extends QueryResultRow>(
  tx: Transaction,
  operationName: string,
  values: Values,
  buildQuery: (placeholders: Record<string, SQL>) => { toSQL(): Query },
): Promise<QueryResult<Row>> {
  const valueNames = Object.keys(values).filter((name) => values[name] !== undefined);
  const cacheKey = `${operationName} ${valueNames.join()}`;
  let statement = statements.get(cacheKey);
  if (!statement) {
    // The SQL wrapper bypasses Drizzle's column encoders, which reject null for a placeholder.
    const placeholders = Object.fromEntries(
      valueNames.map((name) => [name, sql`${sql.placeholder(name)}`]),
    );
    statement = { ...buildQuery(placeholders).toSQL(), name: hash('sha1', cacheKey) };
    statements.set(cacheKey, statement);
  }
  const { name, sql: text, params } = statement;
  return tx.$client.query<Row>({ name, text }, fillPlaceholders(params, values));
}

export function queueInsert<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  values: Table['$inferInsert'],
): void {
  queueStatement(tx, () =>
    executeWrite(tx, `insert ${getTableName(table)}`, values, (placeholders) =>
      tx.insert<PgTable>(table).values(placeholders),
    ),
  );
}

export async function insertAndReturnRow<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  values: Table['$inferInsert'],
): Promise<Table['$inferSelect']> {
  const columns = getTableColumns<PgTable>(table);
  const { rows } = await executeWrite<{ packed: unknown[] }>(
    tx,
    `insert-returning ${getTableName(table)}`,
    values,
    (placeholders) =>
      tx
        .insert<PgTable>(table)
        .values(placeholders)
        .returning({ packed: packColumns(columns).as('packed') }),
  );
  return unpackColumns(columns, getFirstRow(rows).packed);
}

export function queueUpdate<Table extends PgTable & { id: PgColumn }>(
  tx: Transaction,
  table: Table,
  rowId: string,
  changes: Partial<Table['$inferInsert']>,
): void {
  queueStatement(tx, () =>
    executeWrite(
      tx,
      `update ${getTableName(table)}`,
      { rowId, ...changes },
      ({ rowId: id, ...placeholders }) =>
        tx.update<PgTable>(table).set(placeholders).where(eq(table.id, id)),
    ),
  );
}
