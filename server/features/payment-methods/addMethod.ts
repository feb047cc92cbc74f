import { eq } from 'drizzle-orm';
import { isCardExpired } from '@/contract/paymentInput';
import { MAX_PAYMENT_METHODS, type NewMethodInput } from '@/contract/paymentMethods';
import { toPortDate } from '@/contract/rules/portTime';
import type { Consent, ProcessorPayment, SetupRequest } from '@/server/adapters/paymentProcessor';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { ApiError, createValidationError } from '@/server/http/ApiError';
import { lockActiveUser } from '../accounts/queries';
import { createRefusalError } from '../checkout/results';
import { createProcessorId } from '../payments/processorIds';
import { PROCESSOR_ERROR_REFUSAL } from '../payments/recordFailure';
import { resolveMethod } from '../payments/sources';
import { insertSavedMethod } from './savedMethods';
import { paymentMethods, type PaymentMethodRow } from './tables';

/** Looks the setup up once when its reply is lost. Never rejects. */
async function sendSetup(
  { payments: processor, logger }: ServerContext,
  request: SetupRequest,
): Promise<ProcessorPayment> {
  try {
    return await processor.saveMethod(request);
  } catch (error) {
    logger.warn({ error }, 'Payment method setup failed');
    const state = await processor.findPayment(request.paymentId).catch(() => null);
    return state ?? { status: 'pending' };
  }
}

async function createMethodRef(context: ServerContext, request: SetupRequest): Promise<string> {
  const { status, methodRef, refusal } = await sendSetup(context, request);
  // A setup moves no money, so after an unknown outcome the user can simply try again.
  if (status === 'pending' || (status === 'processing' && request.source.type === 'card')) {
    throw new ApiError('method_not_saved', 'The payment processor did not confirm the method');
  }
  if (status === 'failed' || status === 'voided' || !methodRef) {
    throw createRefusalError(refusal ?? PROCESSOR_ERROR_REFUSAL);
  }
  return methodRef;
}

export async function addMethod(
  context: ServerContext,
  userId: string,
  input: NewMethodInput,
  consent: Consent,
): Promise<PaymentMethodRow> {
  const { db, clock, settings } = context;
  // resolveMethod would report this under a checkout's field path.
  if (input.card && isCardExpired(input.card, toPortDate(clock.now(), settings.PORT_TIME_ZONE))) {
    throw createValidationError({ 'card.expMonth': 'card_expired' });
  }
  if ((await db.$count(paymentMethods, eq(paymentMethods.userId, userId))) >= MAX_PAYMENT_METHODS) {
    throw new ApiError(
      'method_limit_reached',
      `A user may save at most ${MAX_PAYMENT_METHODS} payment methods`,
    );
  }
  const { source, ...description } = await resolveMethod(context, db, userId, input);
  const providerRef = await createMethodRef(context, {
    paymentId: createProcessorId('pay'),
    customerId: userId,
    source,
    consent,
  });
  return runTransaction(db, async (tx) => {
    await lockActiveUser(tx, userId);
    return insertSavedMethod(tx, {
      ...description,
      userId,
      providerRef,
      consent,
      createdAt: clock.now(),
    });
  });
}
