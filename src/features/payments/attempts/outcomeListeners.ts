import type { CheckoutResult } from '@/contract/checkout';
import type { ApiError } from '@/src/api/errors';
import type { Unsubscribe } from '@/src/device/types';

export type PaymentOutcome = { result: CheckoutResult } | { error: ApiError };

interface Subscription {
  scope: string | null;
  listener: (outcome: PaymentOutcome) => void;
}

/** Newest first. */
let subscriptions: Subscription[] = [];

/** A listener whose `scope` is null receives the outcomes that no other listener does. */
export function addOutcomeListener(
  scope: string | null,
  listener: Subscription['listener'],
): Unsubscribe {
  const subscription = { scope, listener };
  subscriptions = [subscription, ...subscriptions];
  return () => {
    subscriptions = subscriptions.filter((other) => other !== subscription);
  };
}

export function emitOutcome(scope: string, outcome: PaymentOutcome): void {
  const subscription =
    subscriptions.find((candidate) => candidate.scope === scope) ??
    subscriptions.find((candidate) => candidate.scope === null);
  subscription?.listener(outcome);
}
