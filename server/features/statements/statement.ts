import { and, eq, gt, isNotNull, ne, or, sum } from 'drizzle-orm';
import type { PageQuery } from '@/contract/primitives';
import type { Statement, StatementLine, StatementTotals } from '@/contract/statements';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { createValidationError } from '@/server/http/ApiError';
import { bookings } from '../bookings/tables';
import { payments, paymentShares, refundShares } from '../payments/tables';
import { shareDescriptionColumns } from '../receipts/receipt';
import { zones } from '../zones/tables';
import { getMonthWindow, selectMovements, type Movements } from './movements';

function selectLineRows(db: Queryable, movements: Movements) {
  return db
    .select({
      kind: movements.kind,
      at: movements.at,
      sourceId: movements.sourceId,
      paymentId: payments.id,
      orderNo: payments.orderNo,
      methodLabel: payments.methodLabel,
      methodLast4: payments.methodLast4,
      description: shareDescriptionColumns,
      shareCents: paymentShares.amountCents,
      shareTaxCents: paymentShares.taxCents,
      refundCents: refundShares.amountCents,
    })
    .from(movements)
    .innerJoin(payments, eq(payments.id, movements.paymentId))
    .innerJoin(paymentShares, eq(paymentShares.paymentId, payments.id))
    .innerJoin(bookings, eq(bookings.id, paymentShares.bookingId))
    .innerJoin(zones, eq(zones.id, bookings.zoneId))
    .leftJoin(
      refundShares,
      and(
        eq(refundShares.refundId, movements.sourceId),
        eq(refundShares.bookingId, paymentShares.bookingId),
      ),
    )
    .where(
      and(
        gt(paymentShares.amountCents, 0),
        or(ne(movements.kind, 'refund'), isNotNull(refundShares.refundId)),
      ),
    )
    .orderBy(
      movements.at,
      payments.sequence,
      movements.kind,
      paymentShares.start,
      bookings.plate,
      bookings.id,
      movements.sourceId,
    );
}

type LineRow = Awaited<ReturnType<typeof selectLineRows>>[number];

function toStatementLine(row: LineRow): StatementLine {
  const { kind, description, paymentId, orderNo } = row;
  const amountCents = row.refundCents ?? row.shareCents;
  const taxCents = Math.round((row.shareTaxCents * amountCents) / row.shareCents);
  const sign = kind === 'charge' ? 1 : -1;
  return {
    ...description,
    id: `${kind}_${row.sourceId}_${description.bookingId}`,
    kind,
    at: row.at.toISOString(),
    paymentId,
    orderNo,
    method: `${row.methodLabel} •••• ${row.methodLast4}`,
    start: description.start.toISOString(),
    end: description.end.toISOString(),
    amountCents: sign * amountCents,
    taxCents: sign * taxCents,
  };
}

async function getTotals(db: Queryable, movements: Movements): Promise<StatementTotals> {
  const rows = await db
    .select({ kind: movements.kind, cents: sum(movements.amountCents).mapWith(Number) })
    .from(movements)
    .groupBy(movements.kind);
  const centsByKind = new Map(rows.map(({ kind, cents }) => [kind, cents]));
  const chargedCents = centsByKind.get('charge') ?? 0;
  const refundedCents = centsByKind.get('refund') ?? 0;
  const returnedCents = centsByKind.get('return') ?? 0;
  return {
    chargedCents,
    refundedCents,
    returnedCents,
    netCents: chargedCents - refundedCents - returnedCents,
  };
}

/** The cursor is an offset, which is stable because new lines only join the end of a month. */
export async function getStatement(
  { db, settings }: ServerContext,
  userId: string,
  month: string,
  { cursor, limit }: PageQuery,
): Promise<Statement> {
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw createValidationError({ cursor: 'invalid' });
  const offset = Number(cursor ?? 0);
  const movements = selectMovements(db, userId, getMonthWindow(month, settings.PORT_TIME_ZONE));
  const rows = await selectLineRows(db, movements)
    .offset(offset)
    .limit(limit + 1);
  return {
    totals: await getTotals(db, movements),
    items: rows.slice(0, limit).map(toStatementLine),
    nextCursor: rows.length > limit ? String(offset + limit) : undefined,
  };
}

export async function listAllStatementLines(
  { db, settings }: ServerContext,
  userId: string,
  month: string,
): Promise<StatementLine[]> {
  const movements = selectMovements(db, userId, getMonthWindow(month, settings.PORT_TIME_ZONE));
  return (await selectLineRows(db, movements)).map(toStatementLine);
}
