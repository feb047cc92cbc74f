import cardValidator from 'card-validator';
import type { Request } from 'express';
import { isCardExpired, type PaymentInput } from '@/contract/paymentInput';
import type { MethodType } from '@/contract/payments';
import { toPortDate } from '@/contract/rules/portTime';
import type { Consent, PaymentSource } from '@/server/adapters/paymentProcessor';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { createValidationError } from '@/server/http/ApiError';
import { getSavedMethod } from '../payment-methods/savedMethods';

/** A payment source with the parts of it that may be stored. */
export interface ResolvedMethod {
  source: PaymentSource;
  type: MethodType;
  label: string;
  last4: string;
}

export function readConsent({ clock }: ServerContext, request: Request): Consent {
  return {
    acceptedAt: clock.now().toISOString(),
    ipAddress: request.ip ?? '',
    userAgent: request.get('user-agent')?.slice(0, 300) ?? '',
  };
}

export async function resolveMethod(
  { clock, settings }: ServerContext,
  db: Queryable,
  userId: string,
  input: PaymentInput | undefined,
): Promise<ResolvedMethod> {
  if (input?.methodId) {
    const { providerRef, type, label, last4 } = await getSavedMethod(db, userId, input.methodId);
    return { source: { type: 'saved', methodRef: providerRef }, type, label, last4 };
  }
  if (input?.bank) {
    const { bank } = input;
    return {
      source: { type: 'bank', bank },
      type: 'ach',
      label: 'ACH',
      last4: bank.accountNumber.slice(-4),
    };
  }
  if (!input?.card) throw createValidationError({ payment: 'required' });
  const { card } = input;
  if (isCardExpired(card, toPortDate(clock.now(), settings.PORT_TIME_ZONE))) {
    throw createValidationError({ 'payment.card.expMonth': 'card_expired' });
  }
  const label = cardValidator.number(card.number).card?.niceType ?? 'Card';
  return { source: { type: 'card', card }, type: 'card', label, last4: card.number.slice(-4) };
}
