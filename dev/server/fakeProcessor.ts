import { hash } from 'node:crypto';
import type { Pool } from 'pg';
import type { Refusal } from '@/contract/payments';
import { DAY_MS } from '@/contract/rules/portTime';
import type { Clock } from '@/server/adapters/clock';
import type {
  ChargeRequest,
  PaymentProcessor,
  PaymentSource,
  ProcessorPayment,
  ProcessorRefund,
  SetupRequest,
  WebhookSubject,
} from '@/server/adapters/paymentProcessor';
import { TEST_CARDS } from './testCards';

const AUTHORIZATION_LIFETIME_MS = 7 * DAY_MS;
export const FAKE_WEBHOOK_HEADERS = { 'x-fake-signature': 'valid' };

const DECLINED: Refusal = { kind: 'declined', reason: 'Your card was declined.' };
const REFUSALS: Record<string, Refusal | undefined> = {
  declined: DECLINED,
  insufficientFunds: { kind: 'declined', reason: 'Your card has insufficient funds.' },
  needsAuthentication: {
    kind: 'authentication_required',
    reason: 'This card requires 3-D Secure.',
  },
  removed: { kind: 'processor_error', reason: 'The payment method no longer exists.' },
};

export interface ProcessorBookEntry {
  id: string;
  orderNo: string | null;
  status: ProcessorPayment['status'];
  amountCents: number;
  refundedCents: number;
  isAch: boolean;
}

export interface FakeProcessor extends PaymentProcessor {
  /** Settles or returns an order's ACH debits, and returns their ids. */
  resolveAchDebits(orderNo: string, outcome: 'settle' | 'return'): Promise<string[]>;
  /** The processor's own record of every payment with an amount. */
  listBookEntries(): Promise<ProcessorBookEntry[]>;
}

/** One customer's card or account always gets the same reference, as it does at a real vault. */
function buildMethodRef({ customerId, source }: SetupRequest): string {
  if (source.type === 'saved') return source.methodRef;
  const number = source.type === 'card' ? source.card.number : source.bank.accountNumber;
  const fingerprint = [customerId, source.type, number[0], number.slice(-4)].join();
  return `pm_${hash('sha256', fingerprint).slice(0, 26)}`;
}

/** Stores the behavior of a card, never its number. */
export function createFakeProcessor(pool: Pool, clock: Clock): FakeProcessor {
  async function getBehavior(source: PaymentSource): Promise<string> {
    if (source.type === 'bank') return 'ach';
    if (source.type === 'card') {
      return (
        Object.entries(TEST_CARDS).find(([, number]) => number === source.card.number)?.[0] ??
        'pays'
      );
    }
    const { rows } = await pool.query<{ behavior: string }>(
      'select behavior from dev.processor_methods where ref = $1',
      [source.methodRef],
    );
    const behavior = rows[0]?.behavior ?? 'removed';
    return behavior === 'declinedWhenSaved' ? 'declined' : behavior;
  }

  async function findPayment(paymentId: string): Promise<ProcessorPayment | null> {
    const lapsedBefore = new Date(clock.now().getTime() - AUTHORIZATION_LIFETIME_MS);
    const { rows } = await pool.query<{ payment: ProcessorPayment }>(
      `select json_strip_nulls(json_build_object(
         'status', case when status = 'authorized' and created_at < $2 then 'voided' else status end,
         'methodRef', method_ref, 'refusal', refusal)) as payment
       from dev.processor_payments where id = $1`,
      [paymentId, lapsedBefore],
    );
    return rows[0]?.payment ?? null;
  }

  async function getPayment(paymentId: string): Promise<ProcessorPayment> {
    const payment = await findPayment(paymentId);
    if (!payment) throw new Error(`Unknown processor payment ${paymentId}`);
    return payment;
  }

  async function createPayment(
    request: SetupRequest & Partial<ChargeRequest>,
    cardStatus: 'succeeded' | 'authorized',
  ): Promise<ProcessorPayment> {
    const { paymentId, orderNo, amountCents = 0 } = request;
    const behavior = await getBehavior(request.source);
    const refusal = REFUSALS[behavior];
    const isAch = behavior === 'ach';
    const acceptedStatus = isAch && amountCents > 0 ? 'processing' : cardStatus;
    const methodRef = request.keepMethod && !refusal ? buildMethodRef(request) : null;
    await pool.query(
      `with payment as (
         insert into dev.processor_payments values ($1, $2, $3, $4, $5, $6, $7, $8)
         on conflict do nothing returning method_ref
       )
       insert into dev.processor_methods select method_ref, $9 from payment where method_ref is not null
       on conflict do nothing`,
      [
        paymentId,
        orderNo,
        refusal ? 'failed' : acceptedStatus,
        amountCents,
        isAch,
        methodRef,
        refusal,
        clock.now(),
        behavior,
      ],
    );
    return getPayment(paymentId);
  }

  async function findRefund(refundId: string): Promise<ProcessorRefund | null> {
    const { rows } = await pool.query<ProcessorRefund>(
      'select status from dev.processor_refunds where id = $1',
      [refundId],
    );
    return rows[0] ?? null;
  }

  return {
    findPayment,
    findRefund,
    chargePayment: (request) => createPayment(request, 'succeeded'),
    authorizePayment: (request) => createPayment(request, 'authorized'),
    saveMethod: (request) => createPayment({ ...request, keepMethod: true }, 'succeeded'),
    async capturePayment(paymentId, amountCents) {
      const payment = await getPayment(paymentId);
      if (payment.status !== 'authorized') return payment;
      await pool.query(
        `update dev.processor_payments set status = 'succeeded', amount_cents = $2
         where id = $1 and status = 'authorized' and amount_cents >= $2`,
        [paymentId, amountCents],
      );
      return getPayment(paymentId);
    },
    async voidPayment(paymentId) {
      await pool.query(
        `update dev.processor_payments set status = 'voided' where id = $1 and status = 'authorized'`,
        [paymentId],
      );
      return getPayment(paymentId);
    },
    async refundPayment({ refundId, paymentId, amountCents }) {
      await pool.query(
        `insert into dev.processor_refunds
         select $1, id, $3::int, case when status = 'succeeded' and amount_cents >= $3 + (
           select coalesce(sum(amount_cents), 0) from dev.processor_refunds
           where payment_id = $2 and status = 'succeeded'
         ) then 'succeeded' else 'failed' end
         from dev.processor_payments where id = $2
         on conflict do nothing`,
        [refundId, paymentId, amountCents],
      );
      return (await findRefund(refundId)) ?? { status: 'failed' };
    },
    async removeMethod(methodRef) {
      await pool.query('delete from dev.processor_methods where ref = $1', [methodRef]);
    },
    parseWebhook(rawBody, headers) {
      const isSigned = headers['x-fake-signature'] === FAKE_WEBHOOK_HEADERS['x-fake-signature'];
      return isSigned ? (JSON.parse(rawBody.toString()) as WebhookSubject) : null;
    },
    async resolveAchDebits(orderNo, outcome) {
      const returned: Refusal = {
        kind: 'declined',
        reason: 'The bank returned the debit: insufficient funds.',
      };
      const { rows } = await pool.query<{ id: string }>(
        `update dev.processor_payments set status = $2, refusal = $3
         where order_no = $1 and is_ach and status <> 'failed' returning id`,
        outcome === 'settle' ? [orderNo, 'succeeded', null] : [orderNo, 'failed', returned],
      );
      return rows.map(({ id }) => id);
    },
    async listBookEntries() {
      const { rows } = await pool.query<ProcessorBookEntry>(
        `select id, order_no as "orderNo", status, amount_cents as "amountCents", is_ach as "isAch", (
           select coalesce(sum(amount_cents), 0)::int from dev.processor_refunds
           where payment_id = payment.id and status = 'succeeded'
         ) as "refundedCents"
         from dev.processor_payments payment where amount_cents > 0 order by created_at, order_no`,
      );
      return rows;
    },
  };
}
