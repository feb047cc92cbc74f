import type { PaymentStatus } from './payments';
import type { Language } from './users';

const en = {
  title: 'Receipt',
  order: 'Order',
  date: 'Date',
  status: 'Status',
  method: 'Payment method',
  billedTo: 'Billed to',
  stay: 'Stay',
  truck: 'Truck',
  amount: 'Amount',
  reference: 'Ref.',
  subtotal: 'Subtotal',
  tax: 'Tax',
  total: 'Total',
  refunds: 'Refunds',
  totalAfterRefunds: 'Total after refunds',
  returnedOn: 'Returned by the bank',
  achAuthorization: 'Your copy of the ACH authorization',
  accepted: 'Accepted',
  portTime: 'Times are port time',
  purposes: {
    booking: 'Truck parking',
    extension: 'Parking extension',
    repayment: 'Amount owed',
  },
  paymentStatuses: {
    authorized: 'Not charged yet',
    processing: 'Processing',
    succeeded: 'Paid',
    failed: 'Failed',
    partially_refunded: 'Partly refunded',
    refunded: 'Refunded',
    voided: 'Voided',
  },
  paymentStatusNotes: {
    authorized: 'Authorized. You are charged only if the port approves the request.',
    processing: 'A bank debit takes up to four business days to settle.',
    failed: 'This payment did not go through.',
    voided: 'Nothing was charged.',
  },
  refundStatuses: {
    deferred: 'Sent once the debit settles',
    pending: 'On its way',
    succeeded: 'Refunded',
    cancelled: 'Not sent: the debit was returned',
  },
};

const es: typeof en = {
  title: 'Recibo',
  order: 'Pedido',
  date: 'Fecha',
  status: 'Estado',
  method: 'Método de pago',
  billedTo: 'A nombre de',
  stay: 'Estancia',
  truck: 'Camión',
  amount: 'Importe',
  reference: 'Ref.',
  subtotal: 'Subtotal',
  tax: 'Impuesto',
  total: 'Total',
  refunds: 'Reembolsos',
  totalAfterRefunds: 'Total tras reembolsos',
  returnedOn: 'Devuelto por el banco',
  achAuthorization: 'Copia de la autorización ACH',
  accepted: 'Aceptada',
  portTime: 'Horas del puerto',
  purposes: {
    booking: 'Estacionamiento',
    extension: 'Extensión de estancia',
    repayment: 'Saldo pendiente',
  },
  paymentStatuses: {
    authorized: 'Aún sin cobrar',
    processing: 'En proceso',
    succeeded: 'Pagado',
    failed: 'Fallido',
    partially_refunded: 'Reembolso parcial',
    refunded: 'Reembolsado',
    voided: 'Anulado',
  },
  paymentStatusNotes: {
    authorized: 'Autorizado. Solo se cobra si el puerto aprueba la solicitud.',
    processing: 'Un débito bancario tarda hasta cuatro días hábiles en liquidarse.',
    failed: 'Este pago no se completó.',
    voided: 'No se cobró nada.',
  },
  refundStatuses: {
    deferred: 'Se enviará al liquidarse el débito',
    pending: 'En camino',
    succeeded: 'Reembolsado',
    cancelled: 'No enviado: el débito fue devuelto',
  },
};

export type ReceiptLabels = typeof en;

/** The receipt screen and the PDF use the same words. */
export const RECEIPT_LABELS: Record<Language, ReceiptLabels> = { en, es };

/** What a status other than paid or refunded means for the payer. */
export function getPaymentStatusNote(
  status: PaymentStatus,
  language: Language,
): string | undefined {
  const notes: Partial<Record<PaymentStatus, string>> = RECEIPT_LABELS[language].paymentStatusNotes;
  return notes[status];
}
