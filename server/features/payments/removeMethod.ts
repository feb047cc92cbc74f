import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { bookings, isUnconfirmedBooking } from '../bookings/tables';
import { paymentMethods } from '../payment-methods/tables';
import { payments } from './tables';

/** The order numbers of the open requests and checkouts that may still charge `methodRef`. */
export async function listOrdersUsingMethod(
  db: Queryable,
  userId: string,
  methodRef: string,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ orderNo: bookings.orderNo })
    .from(bookings)
    .innerJoin(payments, eq(payments.id, bookings.paymentId))
    .where(
      and(eq(bookings.userId, userId), isUnconfirmedBooking, eq(payments.methodRef, methodRef)),
    );
  return rows.map(({ orderNo }) => orderNo);
}

/** The processor gives one card one reference, so a saved method or another request may share it. */
export async function removeUnusedMethod(
  { db, payments: processor }: ServerContext,
  { userId, methodRef }: { userId: string; methodRef: string },
): Promise<void> {
  const isSaved = and(eq(paymentMethods.userId, userId), eq(paymentMethods.providerRef, methodRef));
  if ((await db.$count(paymentMethods, isSaved)) > 0) return;
  if ((await listOrdersUsingMethod(db, userId, methodRef)).length > 0) return;
  await processor.removeMethod(methodRef);
}
