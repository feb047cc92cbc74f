import type { PaymentMethod } from '@/contract/paymentMethods';
import type { PaymentHistoryItem, Receipt, ReceiptLine } from '@/contract/receipts';
import type { StatementLine } from '@/contract/statements';
import { MOCK_NOW } from '../clock';
import { createId } from '../ids';
import { DRIVER } from '../users';
import { BOOKING, PAYMENT } from './bookings';

export const SAVED_CARD: PaymentMethod = {
  id: createId(310),
  userId: DRIVER.id,
  type: 'card',
  label: 'Visa',
  last4: '4242',
  providerRef: 'pm_card',
  isDefault: true,
};

export const SAVED_BANK_ACCOUNT: PaymentMethod = {
  id: createId(311),
  userId: DRIVER.id,
  type: 'ach',
  label: 'ACH',
  last4: '6789',
  providerRef: 'pm_bank',
  isDefault: false,
};

export const HISTORY_ITEM: PaymentHistoryItem = { ...PAYMENT, purpose: 'booking', refunds: [] };

export const RECEIPT_LINE: ReceiptLine = {
  bookingId: BOOKING.id,
  zoneName: BOOKING.zoneName,
  plate: BOOKING.plate,
  driverName: null,
  reference: null,
  start: BOOKING.start,
  end: BOOKING.end,
  subtotalCents: BOOKING.subtotalCents,
  taxCents: BOOKING.taxCents,
};

export const RECEIPT: Receipt = {
  ...HISTORY_ITEM,
  payerName: DRIVER.name,
  payerCompany: DRIVER.company,
  lines: [RECEIPT_LINE],
  subtotalCents: BOOKING.subtotalCents,
  taxCents: BOOKING.taxCents,
  isLateCharge: false,
  returnedAt: null,
  achAuthorization: null,
};

export const STATEMENT_LINE: StatementLine = {
  ...RECEIPT_LINE,
  id: 'charge_1',
  kind: 'charge',
  at: MOCK_NOW,
  paymentId: PAYMENT.id,
  orderNo: PAYMENT.orderNo,
  method: PAYMENT.method,
  driverName: 'Luis Mora',
  reference: 'LOAD-17',
  amountCents: PAYMENT.amountCents,
};

export const paymentReplies = {
  listPaymentMethods: { items: [SAVED_CARD] },
  addPaymentMethod: SAVED_CARD,
  setDefaultPaymentMethod: SAVED_CARD,
  listPayments: { items: [HISTORY_ITEM] },
  getReceipt: RECEIPT,
  createReceiptLink: { url: 'https://port.example/receipt.pdf', expiresAt: MOCK_NOW },
  getStatement: {
    totals: {
      chargedCents: PAYMENT.amountCents,
      refundedCents: 0,
      returnedCents: 0,
      netCents: PAYMENT.amountCents,
    },
    items: [STATEMENT_LINE],
  },
  createStatementLink: { url: 'https://port.example/statement.csv', expiresAt: MOCK_NOW },
};
