import { asc, desc, lt, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantInputSchema, type Page, type PageQuery } from '@/contract/primitives';
import { createValidationError } from '@/server/http/ApiError';

/** The clauses of a keyset-paginated query, and the conversion of its rows to a page. */
export interface Pagination<Row> {
  where: SQL | undefined;
  orderBy: SQL[];
  /** One more than the page size, to learn whether another page follows. */
  limit: number;
  toPage<FullRow extends Row, Item>(rows: FullRow[], toItem: (row: FullRow) => Item): Page<Item>;
}

function parseCursor<Cursor>(schema: z.ZodType<Cursor>, value: unknown): Cursor {
  const result = schema.safeParse(value);
  if (!result.success) throw createValidationError({ cursor: 'invalid' });
  return result.data;
}

function createPagination<Row>(
  clauses: Pick<Pagination<Row>, 'where' | 'orderBy'>,
  pageSize: number,
  formatCursor: (row: Row) => string,
): Pagination<Row> {
  return {
    ...clauses,
    limit: pageSize + 1,
    toPage(rows, toItem) {
      const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
      return {
        items: rows.slice(0, pageSize).map((row) => toItem(row)),
        nextCursor: lastRow ? formatCursor(lastRow) : undefined,
      };
    },
  };
}

const timeCursorSchema = z.tuple([instantInputSchema, idSchema]);
const sequenceCursorSchema = z.coerce.number().int().min(0);

/** Pages by an instant column, with the id as the tie-breaker. */
export function paginateByTime<Row extends { id: string }>(
  { cursor, limit }: PageQuery,
  key: { time: AnyColumn; id: AnyColumn; direction: 'asc' | 'desc'; getTime: (row: Row) => Date },
): Pagination<Row> {
  const sort = key.direction === 'asc' ? asc : desc;
  let where: SQL | undefined;
  if (cursor) {
    const [time, id] = parseCursor(timeCursorSchema, cursor.split('_'));
    const operator = key.direction === 'asc' ? sql`>` : sql`<`;
    where = sql`(${key.time}, ${key.id}) ${operator} (${time}, ${id})`;
  }
  return createPagination(
    { where, orderBy: [sort(key.time), sort(key.id)] },
    limit,
    (row) => `${key.getTime(row).toISOString()}_${row.id}`,
  );
}

/** Pages by a `sequenceColumn`, newest first. */
export function paginateBySequence(
  { cursor, limit }: PageQuery,
  sequence: AnyColumn,
): Pagination<{ sequence: number }> {
  const where = cursor ? lt(sequence, parseCursor(sequenceCursorSchema, cursor)) : undefined;
  return createPagination({ where, orderBy: [desc(sequence)] }, limit, (row) =>
    String(row.sequence),
  );
}
