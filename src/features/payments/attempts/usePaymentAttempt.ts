import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { CheckoutResult } from '@/contract/checkout';
import type { ApiError } from '@/src/api/errors';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { selectAttempt } from '@/src/store/paymentAttemptsSlice';
import type { PaymentSelection } from '../picker/usePaymentSelection';
import { sendAttempt } from './attemptThunks';
import { addOutcomeListener, type PaymentOutcome } from './outcomeListeners';
import type { Purchase } from './purchases';

interface PaymentAttemptOptions {
  /**
   * Names what is being paid for, such as `extension:${bookingId}`. It must be the same when the
   * screen reopens, so that an unfinished payment is resumed instead of repeated.
   */
  scope: string;
  selection: PaymentSelection;
  onCompleted: (result: CheckoutResult) => void;
  /** Called when nothing was charged. Return true after showing `error`, or `PayButton` shows it. */
  onError?: (error: ApiError) => boolean;
}

export type PaymentAttempt = ReturnType<typeof usePaymentAttempt>;

/** Pays at most once, through double taps, lost replies and restarts. Pair it with `PayButton`. */
export function usePaymentAttempt({
  scope,
  selection,
  onCompleted,
  onError,
}: PaymentAttemptOptions) {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectAttempt(state, scope)?.status);
  const [error, setError] = useState<ApiError>();

  const handleOutcome = useEffectEvent((outcome: PaymentOutcome) => {
    if ('result' in outcome) {
      setError(undefined);
      selection.resetSelection();
      onCompleted(outcome.result);
    } else if (!selection.forms.showFieldErrors(outcome.error) && !onError?.(outcome.error)) {
      setError(outcome.error);
    }
  });
  useEffect(() => addOutcomeListener(scope, (outcome) => handleOutcome(outcome)), [scope]);

  /** Validates the selected method, then sends `purchase` with it and the selection's total. */
  async function submitPayment(purchase: Purchase): Promise<void> {
    setError(undefined);
    const terms = await selection.readTerms();
    if (!terms) return;
    Keyboard.dismiss();
    await dispatch(sendAttempt(scope, purchase, terms));
  }

  return {
    submitPayment,
    error: error ?? (selection.newMethodType === 'bank' ? selection.forms.consentError : undefined),
    isReady: selection.isReady,
    /** Whether the payment is being sent or confirmed. */
    isBusy: status === 'sending' || status === 'confirming',
    isConfirming: status === 'confirming',
  };
}
