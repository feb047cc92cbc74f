import { eq } from 'drizzle-orm';
import { getFirstRow } from '@/server/db/rows';
import { users, type UserRow } from '../accounts/tables';
import type { DownloadFile } from '../downloads/sendUserFile';
import { payments } from '../payments/tables';
import { getReceipt, type ReceiptContext } from './receipt';
import { renderReceiptPdf } from './receiptPdf';

/** Throws a 404 unless `user` owns the payment. */
export async function buildOwnReceiptPdf(
  context: ReceiptContext,
  user: UserRow,
  paymentId: string,
): Promise<DownloadFile> {
  const receipt = await getReceipt(context, user, paymentId);
  return renderReceiptPdf(context.settings, receipt, user.language);
}

/** The PDF receipt in its owner's language, as an item of `MailMessage.attachments`. */
export async function buildReceiptAttachment(
  context: ReceiptContext,
  paymentId: string,
): Promise<DownloadFile> {
  const rows = await context.db
    .select({ owner: users })
    .from(payments)
    .innerJoin(users, eq(users.id, payments.userId))
    .where(eq(payments.id, paymentId));
  return buildOwnReceiptPdf(context, getFirstRow(rows).owner, paymentId);
}
