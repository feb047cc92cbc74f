import { and, eq, gt, gte, lt, ne, sql } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { addCalendarDays, toInstant, type TimeWindow } from '@/contract/rules/portTime';
import type { StatementLine } from '@/contract/statements';
import type { Queryable } from '@/server/db/connection';
import { payments, refunds } from '../payments/tables';

/** `month` is `YYYY-MM` in port time. */
export function getMonthWindow(month: string, timeZone: string): TimeWindow {
  const nextMonth = addCalendarDays(`${month}-01`, 31).slice(0, 7);
  return {
    start: toInstant(`${month}-01`, '00:00', timeZone),
    end: toInstant(`${nextMonth}-01`, '00:00', timeZone),
  };
}

function isWithin(at: PgColumn, { start, end }: TimeWindow) {
  return and(gte(at, start), lt(at, end));
}

/** Ends `window` just after its first `chargeCount` charges, if it has that many. */
export async function limitWindowToCharges(
  db: Queryable,
  userId: string,
  window: TimeWindow,
  chargeCount: number,
): Promise<TimeWindow> {
  const { chargedAt, amountCents } = payments;
  const [lastCharge] = await db
    .select({ chargedAt })
    .from(payments)
    .where(and(eq(payments.userId, userId), isWithin(chargedAt, window), gt(amountCents, 0)))
    .orderBy(chargedAt)
    .offset(chargeCount - 1)
    .limit(1);
  if (!lastCharge?.chargedAt) return window;
  return { start: window.start, end: new Date(lastCharge.chargedAt.getTime() + 1) };
}

/** A subquery with one row for each time that money moved for the user within `window`. */
export function selectMovements(db: Queryable, userId: string, window: TimeWindow) {
  function selectKind(kind: StatementLine['kind'], at: PgColumn) {
    const isRefund = kind === 'refund';
    const table = isRefund ? refunds : payments;
    return db
      .select({
        kind: sql<StatementLine['kind']>`${kind}::text`.as('movement_kind'),
        at: sql`${at}`.mapWith(payments.createdAt).as('movement_at'),
        /** The id of the payment or the refund. */
        sourceId: sql<string>`${table.id}`.as('movement_source_id'),
        paymentId: sql<string>`${isRefund ? refunds.paymentId : payments.id}`.as(
          'movement_payment_id',
        ),
        amountCents: sql<number>`${table.amountCents}`.as('movement_cents'),
      })
      .from(table)
      .where(
        and(
          eq(table.userId, userId),
          isWithin(at, window),
          isRefund ? ne(refunds.status, 'cancelled') : gt(payments.amountCents, 0),
        ),
      );
  }

  return unionAll(
    selectKind('charge', payments.chargedAt),
    selectKind('refund', refunds.issuedAt),
    selectKind('return', payments.returnedAt),
  ).as('movements');
}
export type Movements = ReturnType<typeof selectMovements>;
