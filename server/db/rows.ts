/** Returns the first of `rows`, which the caller knows to be non-empty. */
export function getFirstRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected at least one row');
  return row;
}

/** Map.groupBy, which Node 20 lacks. */
export function groupRows<Row, Key>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return groups;
}

export function sumRows<Row>(rows: readonly Row[], getValue: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}
