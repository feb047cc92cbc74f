import { hash } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { CheckoutResult, CheckoutState } from '@/contract/checkout';
import type { PaymentInput } from '@/contract/paymentInput';
import type { Consent, PaymentSource } from '@/server/adapters/paymentProcessor';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { ApiError, requireFound } from '@/server/http/ApiError';
import { lockActiveUser } from '../accounts/queries';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import type { CapacityScope } from '../capacity/scope';
import { executePayment } from '../payments/operations';
import { getPayment } from '../payments/records';
import { payments, type PaymentRow } from '../payments/tables';
import { retryAfterExpiringHolds } from './fullZone';
import { getCheckoutState, requireCompleted } from './results';

export interface Payer {
  userId: string;
  idempotencyKey: string;
  /** Null when the server acts for the user. */
  consent: Consent | null;
}

/** A request that pays for something: a checkout, an extension or a repayment. */
export interface Attempt extends Payer {
  /** From `hashRequest`. */
  requestHash: string;
  paymentInput: PaymentInput | undefined;
  quotedTotalCents: number | undefined;
}

export interface PreparedPayment {
  payment: PaymentRow;
  source: PaymentSource | undefined;
}

const REPLAY_POLL_INTERVAL_MS = 200;
const REPLAY_POLL_COUNT = 15;

/** `request` must not include card or bank numbers, since a hash of those can be reversed. */
export function hashRequest(request: object): string {
  return hash('sha256', JSON.stringify(request), 'base64url');
}

const selectLatestAttempt = definePreparedQuery('select_latest_attempt', (db) =>
  db
    .select({ id: payments.id })
    .from(payments)
    .where(
      and(
        eq(payments.userId, sql.placeholder('userId')),
        eq(payments.idempotencyKey, sql.placeholder('idempotencyKey')),
      ),
    )
    // The expression keeps the planner from scanning all of the user's payments in sequence order.
    .orderBy(desc(sql`${payments.sequence} + 0`)),
);

async function findLatestAttempt(
  db: Queryable,
  userId: string,
  idempotencyKey: string,
): Promise<PaymentRow | undefined> {
  // Most keys are new, and the driver's cost grows with the column count even for no rows.
  const [latest] = await selectLatestAttempt(db).execute({ userId, idempotencyKey });
  return latest && getPayment(db, latest.id);
}

export async function findCheckout(
  db: Queryable,
  userId: string,
  idempotencyKey: string,
): Promise<CheckoutState> {
  return getCheckoutState(
    db,
    requireFound(await findLatestAttempt(db, userId, idempotencyKey), 'Checkout'),
  );
}

/** Gives the first request with the same key, which may still be running, a moment to finish. */
async function waitForOutcome(db: Queryable, firstPayment: PaymentRow): Promise<PaymentRow> {
  let payment = firstPayment;
  for (let pollIndex = 0; pollIndex < REPLAY_POLL_COUNT && !payment.outcome; pollIndex++) {
    await delay(REPLAY_POLL_INTERVAL_MS);
    payment = await getPayment(db, payment.id);
  }
  return payment;
}

/**
 * Runs `attempt` at most once for its key. `prepare` holds the space and records the payment; the
 * processor is called after that commits. A refusal ends the key, so a new attempt may reuse it.
 */
export async function runAttempt(
  context: ServerContext,
  attempt: Attempt,
  prepare: (scope: CapacityScope) => Promise<PreparedPayment>,
): Promise<CheckoutResult> {
  const { db } = context;
  const started = await retryAfterExpiringHolds(context, () =>
    runCapacityTransaction(context, async (scope) => {
      const [, previous] = await Promise.all([
        lockActiveUser(scope.tx, attempt.userId),
        findLatestAttempt(scope.tx, attempt.userId, attempt.idempotencyKey),
      ]);
      if (!previous || previous.outcome === 'refused')
        return { isReplay: false as const, ...(await prepare(scope)) };
      if (previous.requestHash !== attempt.requestHash) {
        throw new ApiError(
          'idempotency_key_reused',
          'The Idempotency-Key belongs to a different request',
        );
      }
      return { isReplay: true as const, payment: previous };
    }),
  );
  const payment = started.isReplay
    ? await waitForOutcome(db, started.payment)
    : await executePayment(context, started.payment, started.source);
  return requireCompleted(await getCheckoutState(db, payment));
}
