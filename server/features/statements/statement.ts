import { and, eq, gt, isNotNull, ne, or, sum } from 'drizzle-orm';
import type { PageQuery } from '@/contract/primitives';
import type { Statement, StatementLine, StatementTotals } from '@/contract/statements';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { packColumns } from '@/server/db/packColumns';
import { createValidationError } from '@/server/http/ApiError';
import { bookings } from '../bookings/tables';
import { payments, paymentShares, refundShares } from '../payments/tables';
import { shareDescriptionColumns } from '../receipts/receipt';
import { zones } from '../zones/tables';
import { getMonthWindow, limitWindowToCharges, selectMovements, type Movements } from './movements';

function selectLineRows(db: Queryable, movements: Movements) {
  return db
    .select({
      kind: movements.kind,
      at: movements.at,
      sourceId: movements.sourceId,
      share: packColumns({
        ...shareDescriptionColumns,
        paymentId: payments.id,
        orderNo: payments.orderNo,
        methodLabel: payments.methodLabel,
        methodLast4: payments.methodLast4,
        amountCents: paymentShares.amountCents,
        taxCents: paymentShares.taxCents,
      }),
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

function toStatementLine({ kind, at, sourceId, share, refundCents }: LineRow): StatementLine {
  const amountCents = refundCents ?? share.amountCents;
  const taxCents = Math.round((share.taxCents * amountCents) / share.amountCents);
  const sign = kind === 'charge' ? 1 : -1;
  return {
    id: `${kind}_${sourceId}_${share.bookingId}`,
    kind,
    at: at.toISOString(),
    paymentId: share.paymentId,
    orderNo: share.orderNo,
    bookingId: share.bookingId,
    zoneName: share.zoneName,
    plate: share.plate,
    driverName: share.driverName,
    reference: share.reference,
    method: `${share.methodLabel} •••• ${share.methodLast4}`,
    start: share.start.toISOString(),
    end: share.end.toISOString(),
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
  const monthWindow = getMonthWindow(month, settings.PORT_TIME_ZONE);
  // Every charge has a line, so the page ends within this window and no later row is sorted.
  const pageWindow = await limitWindowToCharges(db, userId, monthWindow, offset + limit + 1);
  const rows = await selectLineRows(db, selectMovements(db, userId, pageWindow))
    .offset(offset)
    .limit(limit + 1);
  return {
    totals: await getTotals(db, selectMovements(db, userId, monthWindow)),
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
