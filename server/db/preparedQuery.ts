import type { Queryable } from './connection';

/** Builds a query once for each connection, so that a hot path skips building and planning it. */
export function definePreparedQuery<Prepared>(
  name: string,
  buildQuery: (db: Queryable) => { prepare(name: string): Prepared },
): (db: Queryable) => Prepared {
  const preparedQueries = new WeakMap<Queryable, Prepared>();
  return (db) => {
    const prepared = preparedQueries.get(db) ?? buildQuery(db).prepare(name);
    preparedQueries.set(db, prepared);
    return prepared;
  };
}
