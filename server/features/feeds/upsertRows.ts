import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from '@/server/db/connection';

interface UpsertRules<Column> {
  /** The columns of a unique constraint. */
  key: Column[];
  /** SQL for the recency of the row called `alias`. A row never replaces a more recent one. */
  getRecency?: (alias: string) => string;
  /** A difference in these columns alone causes no write. */
  uncomparedColumns?: Column[];
}

/** Instants are sent as epoch seconds, because toISOString would dominate a large import. */
function encodeValue(column: PgColumn, value: unknown): unknown {
  if (value instanceof Date) return value.getTime() / 1000;
  return value === null ? null : column.mapToDriverValue(value);
}

function formatArrayParameter(column: PgColumn, position: number): string {
  return column.dataType === 'date'
    ? `array(select to_timestamp(unnest($${position}::float8[]))::${column.getSQLType()})`
    : `$${position}::${column.getSQLType()}[]`;
}

/**
 * Inserts or updates `rows`, which must all have the same properties, and returns how many were
 * new or different. It sends one array per column: Drizzle's insert builds one parameter per
 * value, which takes longer than PostgreSQL takes to store it.
 */
export async function upsertRows<Table extends PgTable>(
  db: Database | Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
  rules: UpsertRules<keyof Table['$inferInsert'] & string>,
): Promise<number> {
  const [firstRow] = rows;
  if (!firstRow) return 0;
  const { getRecency, key, uncomparedColumns = [] }: UpsertRules<string> = rules;
  const columns = Object.entries(getTableColumns(table)).filter(([name]) => name in firstRow);
  const names = columns.map(([name]) => name);
  const updated = names.filter((name) => !key.includes(name));
  const compared = updated.filter((name) => !uncomparedColumns.includes(name));
  const formatList = (columnNames: string[], prefix = '') =>
    columnNames.map((name) => `${prefix}"${toSnakeCase(name)}"`).join(', ');
  const arrays = columns.map(([, column], index) => formatArrayParameter(column, index + 1));

  // The sort also gives concurrent deliveries one lock order.
  const { rowCount } = await db.$client.query(
    `insert into ${getTableName(table)} as stored (${formatList(names)})
     select distinct on (${formatList(key)}) ${formatList(names)}
     from unnest(${arrays.join(', ')}) with ordinality as incoming (${formatList(names)}, row_number)
     order by ${formatList(key)}, ${getRecency ? `${getRecency('incoming')} desc,` : ''} row_number desc
     on conflict (${formatList(key)}) do update
     set (${formatList(updated)}) = row(${formatList(updated, 'excluded.')})
     where (${formatList(compared, 'stored.')}) is distinct from (${formatList(compared, 'excluded.')})
       ${getRecency ? `and ${getRecency('excluded')} >= ${getRecency('stored')}` : ''}`,
    columns.map(([name, column]) =>
      rows.map((row: Record<string, unknown>) => encodeValue(column, row[name])),
    ),
  );
  return rowCount ?? 0;
}
