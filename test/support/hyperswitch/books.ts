import { randomUUID } from 'node:crypto';
import type { ProcessorBookEntry } from '@/dev/server/fakeProcessor';
import { TEST_CARDS } from '@/dev/server/testCards';
import { DAY_MS } from '@/contract/rules/portTime';
import type { Clock } from '@/server/adapters/clock';
import type { PaymentRequest, RefundRequest } from './requestSchemas';

export class HyperswitchError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface PaymentRecord {
  payment_id: string;
  status: string;
  amount: number;
  amount_received: number;
  payment_method: 'card' | 'bank_debit';
  payment_method_id: string | null;
  merchant_order_reference_id: string | null;
  capture_before: string;
  error_message: string | null;
  refunds: RefundRecord[];
  disputes: { dispute_status: string }[] | null;
}

export type RefundRecord = RefundRequest & { status: string };

interface Instrument {
  customerId: string;
  type: PaymentRecord['payment_method'];
  number: string;
}

const DECLINE_MESSAGES: Record<string, string | undefined> = {
  [TEST_CARDS.declined]: 'Your card was declined.',
  [TEST_CARDS.insufficientFunds]: 'Your card has insufficient funds.',
};

const BOOK_STATUSES: Record<string, ProcessorBookEntry['status'] | undefined> = {
  succeeded: 'succeeded',
  partially_captured: 'succeeded',
  requires_capture: 'authorized',
  processing: 'processing',
  cancelled: 'voided',
};

const CANCELLABLE_STATUSES = [
  'requires_capture',
  'requires_confirmation',
  'requires_customer_action',
  'requires_payment_method',
];

function requireObject<Value>(value: Value | undefined): Value {
  if (!value) throw new HyperswitchError(404, 'HE_02', 'The object does not exist in our records');
  return value;
}

function getAcceptedStatus(request: PaymentRequest, instrument: Instrument): string {
  if (instrument.number === TEST_CARDS.needsAuthentication) return 'requires_customer_action';
  if (instrument.type === 'bank_debit' && request.amount > 0) return 'processing';
  return request.capture_method === 'manual' ? 'requires_capture' : 'succeeded';
}

function getRefundedCents({ refunds }: PaymentRecord): number {
  return refunds.reduce((sum, { status, amount }) => sum + (status === 'failed' ? 0 : amount), 0);
}

/** The state of the Hyperswitch test server. Test cards behave as they do in the fake processor. */
export class HyperswitchBooks {
  readonly payments = new Map<string, PaymentRecord>();
  readonly refunds = new Map<string, RefundRecord>();
  readonly methods = new Map<string, Instrument>();

  constructor(private readonly clock: Clock) {}

  private getInstrument(request: PaymentRequest): Instrument {
    const customerId = request.customer_id;
    if ('recurring_details' in request) {
      const method = this.methods.get(request.recurring_details.data);
      const saved = requireObject(method?.customerId === customerId ? method : undefined);
      return saved.number === TEST_CARDS.declinedWhenSaved
        ? { ...saved, number: TEST_CARDS.declined }
        : saved;
    }
    const data = request.payment_method_data;
    const number =
      'card' in data ? data.card.card_number : data.bank_debit.ach_bank_debit.account_number;
    return { customerId, type: request.payment_method, number };
  }

  private saveInstrument(instrument: Instrument): string {
    for (const [methodId, { customerId, number }] of this.methods) {
      if (customerId === instrument.customerId && number === instrument.number) return methodId;
    }
    const methodId = `pm_${randomUUID()}`;
    this.methods.set(methodId, instrument);
    return methodId;
  }

  createPayment(request: PaymentRequest): PaymentRecord {
    if (this.payments.has(request.payment_id)) {
      throw new HyperswitchError(400, 'HE_01', 'The payment_id already exists in our records');
    }
    const instrument = this.getInstrument(request);
    if (instrument.type === 'bank_debit' && request.capture_method === 'manual') {
      throw new HyperswitchError(400, 'IR_19', 'Manual capture is not supported for ACH');
    }
    const declineMessage = DECLINE_MESSAGES[instrument.number] ?? null;
    const status = declineMessage ? 'failed' : getAcceptedStatus(request, instrument);
    const isSaved =
      request.setup_future_usage && !declineMessage && status !== 'requires_customer_action';
    const payment = {
      payment_id: request.payment_id,
      status,
      amount: request.amount,
      amount_received: status === 'succeeded' ? request.amount : 0,
      payment_method: instrument.type,
      payment_method_id: isSaved ? this.saveInstrument(instrument) : null,
      merchant_order_reference_id: request.merchant_order_reference_id ?? null,
      capture_before: new Date(this.clock.now().getTime() + 7 * DAY_MS).toISOString(),
      error_message: declineMessage,
      refunds: [],
      disputes: null,
    };
    this.payments.set(payment.payment_id, payment);
    return payment;
  }

  getPayment(paymentId: string): PaymentRecord {
    return requireObject(this.payments.get(paymentId));
  }

  capturePayment(paymentId: string, amountCents: number): PaymentRecord {
    const payment = this.getPayment(paymentId);
    if (payment.status !== 'requires_capture') {
      throw new HyperswitchError(400, 'IR_14', `A ${payment.status} payment cannot be captured`);
    }
    if (amountCents > payment.amount) {
      throw new HyperswitchError(422, 'IR_06', 'amount_to_capture is greater than amount');
    }
    if (new Date(payment.capture_before) < this.clock.now()) {
      return Object.assign(payment, {
        status: 'failed',
        error_message: 'The authorization has expired.',
      });
    }
    const status = amountCents < payment.amount ? 'partially_captured' : 'succeeded';
    return Object.assign(payment, { status, amount_received: amountCents });
  }

  cancelPayment(paymentId: string): PaymentRecord {
    const payment = this.getPayment(paymentId);
    if (!CANCELLABLE_STATUSES.includes(payment.status)) {
      throw new HyperswitchError(400, 'IR_16', `A ${payment.status} payment cannot be cancelled`);
    }
    return Object.assign(payment, { status: 'cancelled' });
  }

  createRefund(request: RefundRequest): RefundRecord {
    const payment = this.getPayment(request.payment_id);
    if (BOOK_STATUSES[payment.status] !== 'succeeded') {
      throw new HyperswitchError(400, 'IR_14', `A ${payment.status} payment cannot be refunded`);
    }
    // Hyperswitch checks the amount before the id.
    if (getRefundedCents(payment) + request.amount > payment.amount_received) {
      throw new HyperswitchError(400, 'IR_13', 'The refund amount exceeds the amount captured');
    }
    if (this.refunds.has(request.refund_id)) {
      throw new HyperswitchError(400, 'HE_01', 'Duplicate refund request');
    }
    const refund = { ...request, status: 'succeeded' };
    this.refunds.set(refund.refund_id, refund);
    payment.refunds.push(refund);
    return refund;
  }

  getRefund(refundId: string): RefundRecord {
    return requireObject(this.refunds.get(refundId));
  }

  deleteMethod(methodId: string) {
    requireObject(this.methods.get(methodId));
    return { payment_method_id: methodId, deleted: this.methods.delete(methodId) };
  }

  /** Settles or returns an order's debits. A return after settlement becomes a dispute. */
  resolveAchDebits(orderNo: string, outcome: 'settle' | 'return'): PaymentRecord[] {
    const debits = [...this.payments.values()].filter(
      (payment) =>
        payment.merchant_order_reference_id === orderNo &&
        payment.payment_method === 'bank_debit' &&
        payment.status !== 'failed',
    );
    for (const debit of debits) {
      if (outcome === 'settle')
        Object.assign(debit, { status: 'succeeded', amount_received: debit.amount });
      else if (debit.status === 'succeeded') debit.disputes = [{ dispute_status: 'dispute_lost' }];
      else
        Object.assign(debit, {
          status: 'failed',
          error_message: 'The account has insufficient funds.',
        });
    }
    return debits;
  }

  /** In the shape of the fake processor's books. */
  listBookEntries(): ProcessorBookEntry[] {
    return [...this.payments.values()]
      .filter(({ amount }) => amount > 0)
      .map((payment) => ({
        id: payment.payment_id,
        orderNo: payment.merchant_order_reference_id,
        status: payment.disputes ? 'failed' : (BOOK_STATUSES[payment.status] ?? 'failed'),
        amountCents: payment.amount_received || payment.amount,
        refundedCents: getRefundedCents(payment),
        isAch: payment.payment_method === 'bank_debit',
      }));
  }

  clear(): void {
    for (const objects of [this.payments, this.refunds, this.methods]) objects.clear();
  }
}
