import { receiptEndpoints } from '@/contract/receipts';
import { defineRoute } from '@/server/http/route';
import { createDownloadLink, verifyDownloadToken } from '../downloads/downloadLinks';
import { sendUserFile } from '../downloads/sendUserFile';
import { listPayments } from './history';
import { getReceipt } from './receipt';
import { buildOwnReceiptPdf } from './receiptAttachment';

const { downloadReceipt } = receiptEndpoints;

export const receiptRoutes = [
  defineRoute(receiptEndpoints.listPayments, ({ db }, { user, query }) =>
    listPayments(db, user.id, query),
  ),
  defineRoute(receiptEndpoints.getReceipt, (context, { user, params }) =>
    getReceipt(context, user, params.id),
  ),
  defineRoute(receiptEndpoints.getReceiptPdf, async (context, { user, params, httpResponse }) => {
    await sendUserFile(context, user, httpResponse, () =>
      buildOwnReceiptPdf(context, user, params.id),
    );
  }),
  defineRoute(receiptEndpoints.createReceiptLink, async (context, { user, params }) => {
    const receipt = await getReceipt(context, user, params.id);
    return createDownloadLink(context, downloadReceipt, {
      userId: user.id,
      resourceId: receipt.id,
    });
  }),
  defineRoute(downloadReceipt, async (context, { query, httpResponse }) => {
    const { user, resourceId } = await verifyDownloadToken(context, downloadReceipt, query.token);
    await sendUserFile(context, user, httpResponse, () =>
      buildOwnReceiptPdf(context, user, resourceId),
    );
  }),
];
