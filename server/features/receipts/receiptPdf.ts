import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { getPaymentStatusNote, RECEIPT_LABELS, type ReceiptLabels } from '@/contract/receiptLabels';
import { getTotalAfterRefunds, type Receipt } from '@/contract/receipts';
import {
  formatCents,
  formatInstant,
  formatStay,
  type DisplayLocale,
} from '@/contract/rules/format';
import type { Language } from '@/contract/users';
import type { ServerSettings } from '@/server/settings';
import type { DownloadFile } from '../downloads/sendUserFile';
import {
  breakPageIfFull,
  CONTENT_WIDTH,
  drawCell,
  drawRow,
  drawRule,
  PAGE_MARGIN,
  type PdfDocument,
} from './pdfLayout';

interface Drawing {
  document: PdfDocument;
  receipt: Receipt;
  labels: ReceiptLabels;
  locale: DisplayLocale;
  settings: ServerSettings;
}

const FULL_COLUMN = { x: 0, width: CONTENT_WIDTH };
const LEFT_COLUMN = { x: 0, width: 230 };
const MIDDLE_COLUMN = { x: 246, width: 160 };
const AMOUNT_COLUMN = { x: 410, width: 94, align: 'right' } as const;
const RIGHT_HALF = { x: 246, width: 258 };
const SECTION_GAP = 18;
const TOTALS_HEIGHT = 70;

function drawSummary({ document, receipt, labels, locale, settings }: Drawing): void {
  const returnedOn = receipt.returnedAt && formatInstant(receipt.returnedAt, 'fullDate', locale);
  drawRow(document, [
    {
      ...LEFT_COLUMN,
      paragraphs: [
        ['title', labels.title],
        ['body', labels.purposes[receipt.purpose]],
      ],
    },
    {
      ...RIGHT_HALF,
      align: 'right',
      paragraphs: [
        ['heading', settings.PORT_NAME],
        ['caption', settings.SUPPORT_EMAIL],
      ],
    },
  ]);
  document.y += SECTION_GAP;
  drawRow(document, [
    {
      ...LEFT_COLUMN,
      paragraphs: [
        ['caption', labels.order],
        ['strong', receipt.orderNo],
      ],
    },
    {
      ...RIGHT_HALF,
      paragraphs: [
        ['caption', labels.date],
        ['body', formatInstant(receipt.at, 'fullDateTime', locale)],
      ],
    },
  ]);
  document.y += SECTION_GAP / 2;
  drawRow(document, [
    {
      ...LEFT_COLUMN,
      paragraphs: [
        ['caption', labels.billedTo],
        ['body', receipt.payerName],
        ['body', receipt.payerCompany],
      ],
    },
    {
      ...RIGHT_HALF,
      paragraphs: [
        ['caption', labels.status],
        ['strong', labels.paymentStatuses[receipt.status]],
        ['body', receipt.method],
        ['body', getPaymentStatusNote(receipt.status, locale.language)],
        ['body', returnedOn && `${labels.returnedOn}: ${returnedOn}`],
      ],
    },
  ]);
  document.y += SECTION_GAP;
}

async function drawLines({ document, receipt, labels, locale }: Drawing): Promise<void> {
  function drawTableHeader() {
    drawRow(document, [
      { ...LEFT_COLUMN, paragraphs: [['caption', labels.stay]] },
      { ...MIDDLE_COLUMN, paragraphs: [['caption', labels.truck]] },
      { ...AMOUNT_COLUMN, paragraphs: [['caption', labels.amount]] },
    ]);
    drawRule(document);
  }

  drawTableHeader();
  for (const line of receipt.lines) {
    const reference = line.reference && `${labels.reference} ${line.reference}`;
    drawRow(
      document,
      [
        {
          ...LEFT_COLUMN,
          paragraphs: [
            ['body', line.zoneName],
            ['caption', formatStay(line, locale)],
          ],
        },
        {
          ...MIDDLE_COLUMN,
          paragraphs: [
            ['body', line.plate],
            ['caption', line.driverName],
            ['caption', reference],
          ],
        },
        { ...AMOUNT_COLUMN, paragraphs: [['body', formatCents(line.subtotalCents)]] },
      ],
      drawTableHeader,
    );
    drawRule(document);
    // A fleet's series can have over a thousand lines, which must not hold up other requests.
    await yieldToEventLoop();
  }
}

function drawAmount(
  document: PdfDocument,
  style: 'body' | 'heading',
  label: string,
  cents: number,
): void {
  drawRow(document, [
    { ...MIDDLE_COLUMN, paragraphs: [[style, label]] },
    { ...AMOUNT_COLUMN, paragraphs: [[style, formatCents(cents)]] },
  ]);
}

function drawTotals({ document, receipt, labels }: Drawing): void {
  breakPageIfFull(document, TOTALS_HEIGHT);
  drawAmount(document, 'body', labels.subtotal, receipt.subtotalCents);
  drawAmount(document, 'body', labels.tax, receipt.taxCents);
  drawAmount(document, 'heading', labels.total, receipt.amountCents);
}

function drawRefunds({ document, receipt, labels, locale }: Drawing): void {
  if (receipt.refunds.length === 0) return;
  document.y += SECTION_GAP;
  breakPageIfFull(document, TOTALS_HEIGHT);
  drawRow(document, [{ ...FULL_COLUMN, paragraphs: [['strong', labels.refunds]] }]);
  drawRule(document);
  for (const { at, status, amountCents } of receipt.refunds) {
    drawRow(document, [
      { ...LEFT_COLUMN, paragraphs: [['body', formatInstant(at, 'fullDateTime', locale)]] },
      { ...MIDDLE_COLUMN, paragraphs: [['body', labels.refundStatuses[status]]] },
      { ...AMOUNT_COLUMN, paragraphs: [['body', formatCents(-amountCents)]] },
    ]);
    drawRule(document);
  }
  if (receipt.returnedAt) return;
  drawAmount(document, 'heading', labels.totalAfterRefunds, getTotalAfterRefunds(receipt));
}

function drawAchAuthorization({ document, receipt, labels, locale }: Drawing): void {
  if (!receipt.achAuthorization) return;
  const { text, acceptedAt } = receipt.achAuthorization;
  const acceptance =
    acceptedAt && `${labels.accepted}: ${formatInstant(acceptedAt, 'fullDateTime', locale)}`;
  document.y += SECTION_GAP;
  drawRow(document, [
    {
      ...FULL_COLUMN,
      paragraphs: [
        ['strong', labels.achAuthorization],
        ['caption', acceptance],
        ['body', text],
      ],
    },
  ]);
}

function drawFooters({ document, receipt, labels, locale }: Drawing): void {
  const pageCount = document.bufferedPageRange().count;
  const note = `Drayside · ${receipt.orderNo} · ${labels.portTime} (${locale.timeZone}) · USD`;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = document.switchToPage(pageIndex);
    const top = page.height - PAGE_MARGIN + 12;
    // pdfkit starts a new page for text inside the bottom margin.
    page.margins = { ...page.margins, bottom: 0 };
    drawCell(document, { ...FULL_COLUMN, paragraphs: [['caption', note]] }, top);
    drawCell(
      document,
      { ...AMOUNT_COLUMN, paragraphs: [['caption', `${pageIndex + 1} / ${pageCount}`]] },
      top,
    );
  }
}

export async function renderReceiptPdf(
  settings: ServerSettings,
  receipt: Receipt,
  language: Language,
): Promise<DownloadFile> {
  const labels = RECEIPT_LABELS[language];
  const document = new PDFDocument({
    size: 'LETTER',
    margin: PAGE_MARGIN,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: {
      Title: `${labels.title} ${receipt.orderNo}`,
      Author: settings.PORT_NAME,
      CreationDate: new Date(receipt.at),
    },
  });
  const locale = { language, timeZone: settings.PORT_TIME_ZONE };
  const drawing = { document, receipt, labels, locale, settings };
  drawSummary(drawing);
  await drawLines(drawing);
  drawTotals(drawing);
  drawRefunds(drawing);
  drawAchAuthorization(drawing);
  drawFooters(drawing);
  document.end();
  return {
    filename: `${labels.title.toLowerCase()}-${receipt.orderNo}.pdf`,
    contentType: 'application/pdf',
    content: await buffer(document),
  };
}
