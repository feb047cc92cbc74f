import { and, eq } from 'drizzle-orm';
import type { Receipt, ReceiptLine } from '@/contract/receipts';
import { formatAchAuthorization } from '@/contract/rules/achAuthorization';
import type { Language } from '@/contract/users';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { sumRows } from '@/server/db/rows';
import { requireFound } from '@/server/http/ApiError';
import type { ServerSettings } from '@/server/settings';
import type { UserRow } from '../accounts/tables';
import { bookings } from '../bookings/tables';
import { isVisiblePayment, payments, paymentShares, type PaymentRow } from '../payments/tables';
import { zones } from '../zones/tables';
import { listRefunds, toHistoryItem } from './history';

export type ReceiptContext = Pick<ServerContext, 'db' | 'settings'>;

/** What a share bought. The query joins `paymentShares`, `bookings` and `zones`. */
export const shareDescriptionColumns = {
  bookingId: bookings.id,
  zoneName: zones.name,
  plate: bookings.plate,
  driverName: bookings.driverName,
  reference: bookings.reference,
  start: paymentShares.start,
  end: paymentShares.end,
};

async function listReceiptLines(db: Queryable, paymentId: string): Promise<ReceiptLine[]> {
  const rows = await db
    .select({
      ...shareDescriptionColumns,
      amountCents: paymentShares.amountCents,
      taxCents: paymentShares.taxCents,
    })
    .from(paymentShares)
    .innerJoin(bookings, eq(bookings.id, paymentShares.bookingId))
    .innerJoin(zones, eq(zones.id, bookings.zoneId))
    .where(eq(paymentShares.paymentId, paymentId))
    .orderBy(paymentShares.start, bookings.plate);
  return rows.map(({ amountCents, ...row }) => ({
    ...row,
    start: row.start.toISOString(),
    end: row.end.toISOString(),
    subtotalCents: amountCents - row.taxCents,
  }));
}

function buildAchAuthorization(
  settings: ServerSettings,
  { methodLast4, methodRetention, consent, amountCents, isRequest }: PaymentRow,
  language: Language,
): Receipt['achAuthorization'] {
  const standingTerms = {
    port: { name: settings.PORT_NAME, supportEmail: settings.SUPPORT_EMAIL },
    last4: methodLast4 ?? undefined,
  };
  const standingText = formatAchAuthorization(standingTerms, language);
  // "Book it for me" debits without the user present, under the saved account's authorization.
  if (!consent) return { text: standingText, acceptedAt: null };
  const debit = { amountCents, isOnApproval: isRequest };
  const debitText = formatAchAuthorization({ ...standingTerms, debit }, language);
  return {
    text: methodRetention === 'saved' ? `${debitText}\n\n${standingText}` : debitText,
    acceptedAt: consent.acceptedAt,
  };
}

export async function getReceipt(
  { db, settings }: ReceiptContext,
  user: UserRow,
  paymentId: string,
): Promise<Receipt> {
  const [row] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.id, paymentId), eq(payments.userId, user.id), isVisiblePayment));
  const payment = requireFound(row, 'Payment');
  const lines = await listReceiptLines(db, payment.id);
  return {
    ...toHistoryItem(payment, await listRefunds(db, [payment.id])),
    payerName: user.name,
    payerCompany: user.company,
    lines,
    subtotalCents: sumRows(lines, ({ subtotalCents }) => subtotalCents),
    taxCents: sumRows(lines, ({ taxCents }) => taxCents),
    isLateCharge: payment.outcome === 'refused',
    returnedAt: payment.returnedAt?.toISOString() ?? null,
    achAuthorization:
      payment.methodType === 'ach' ? buildAchAuthorization(settings, payment, user.language) : null,
  };
}
