import { sql, type Column, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';

/**
 * Selects `columns` as one JSON value that decodes to a row. The driver and Drizzle spend more on
 * each result column than on its value, so this makes a query for wide rows much cheaper.
 */
export function packColumns<Columns extends Record<string, Column>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  return sql`json_build_array(${sql.join(Object.values(columns), sql`, `)})`.mapWith(
    (values: unknown[]) => unpackColumns(columns, values),
  );
}

/** Decodes the JSON value of `packColumns(columns)`. */
export function unpackColumns<Columns extends Record<string, Column>>(
  columns: Columns,
  values: unknown[],
): InferColumnsDataTypes<Columns> {
  const row: Record<string, unknown> = {};
  Object.entries(columns).forEach(([name, column], index) => {
    const value = values[index];
    row[name] = value === null ? null : column.mapFromDriverValue(value);
  });
  return row as InferColumnsDataTypes<Columns>;
}
