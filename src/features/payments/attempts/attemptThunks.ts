import { nanoid } from '@reduxjs/toolkit';
import { checkoutEndpoints, type CheckoutState } from '@/contract/checkout';
import { DAY_MS, MINUTE_MS } from '@/contract/rules/portTime';
import { invalidateTags } from '@/src/api/baseApi';
import { BOOKING_CHANGE_TAGS } from '@/src/api/bookings';
import { callEndpoint } from '@/src/api/client';
import { isConnectionError, toApiError, type ApiErrorCode } from '@/src/api/errors';
import { flushStore, type AppThunk } from '@/src/store/createStore';
import { orderPaid } from '@/src/store/lastOrderSlice';
import {
  attemptEnded,
  attemptStarted,
  attemptStatusChanged,
  selectAttempt,
  selectAttempts,
  type StoredAttempt,
} from '@/src/store/paymentAttemptsSlice';
import { emitOutcome, type PaymentOutcome } from './outcomeListeners';
import { sendPurchase, type PaymentTerms, type Purchase } from './purchases';

// These are plain thunks: createAsyncThunk would copy the card number into its actions.

/** The server can fail with these after it has charged. */
const UNKNOWN_OUTCOME_CODES: ApiErrorCode[] = [
  'payment_pending',
  'internal_error',
  'service_unavailable',
];
const KEY_ENDING_CODES: ApiErrorCode[] = ['payment_refused', 'idempotency_key_reused'];

/** How long a request that the server has not seen is still looked up, in case it arrives late. */
const LATE_ARRIVAL_MS = 2 * MINUTE_MS;

function reportOutcome(
  { key, scope }: StoredAttempt,
  outcome: PaymentOutcome,
  { keepKey = false } = {},
): AppThunk {
  return (dispatch, getState) => {
    // The user signed out in the meantime.
    if (selectAttempt(getState(), scope)?.key !== key) return;
    dispatch(keepKey ? attemptStatusChanged({ key, status: 'unreceived' }) : attemptEnded({ key }));
    if ('result' in outcome) {
      dispatch(orderPaid({ booking: outcome.result.bookings[0], fetchedAt: Date.now() }));
    }
    dispatch(invalidateTags([...BOOKING_CHANGE_TAGS, 'PaymentMethods']));
    emitOutcome(scope, outcome);
  };
}

/** Stores the idempotency key on the device, then sends the payment. */
export function sendAttempt(
  scope: string,
  purchase: Purchase,
  terms: PaymentTerms,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previous = selectAttempt(getState(), scope);
    if (previous && previous.status !== 'unreceived') return;
    // An unreceived request may still arrive. Under one key, only one of the two can pay.
    const key = previous?.key ?? nanoid();
    const attempt: StoredAttempt = { scope, key, status: 'sending', sentAtMs: Date.now() };
    dispatch(attemptStarted(attempt));
    await dispatch(flushStore());

    const outcome = await sendPurchase(purchase, terms, key).then(
      (result) => ({ result }),
      (error: unknown) => ({ error: toApiError(error) }),
    );
    if ('result' in outcome) {
      dispatch(reportOutcome(attempt, outcome));
    } else if (
      isConnectionError(outcome.error) ||
      UNKNOWN_OUTCOME_CODES.includes(outcome.error.code)
    ) {
      dispatch(attemptStatusChanged({ key, status: 'confirming' }));
    } else {
      const keepKey = previous !== undefined && !KEY_ENDING_CODES.includes(outcome.error.code);
      dispatch(reportOutcome(attempt, outcome, { keepKey }));
    }
  };
}

async function fetchCheckoutState(
  key: string,
): Promise<CheckoutState | { status: 'unreceived' | 'unknown' }> {
  try {
    return await callEndpoint(checkoutEndpoints.getCheckout, { params: { key } });
  } catch (error) {
    return { status: toApiError(error).code === 'not_found' ? 'unreceived' : 'unknown' };
  }
}

function lookUpAttempt(attempt: StoredAttempt): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { key, scope } = attempt;
    const state = await fetchCheckoutState(key);
    // The attempt ended or was sent again during the lookup.
    if (selectAttempt(getState(), scope) !== attempt) return;

    if (state.status === 'completed') {
      dispatch(reportOutcome(attempt, { result: state }));
    } else if (state.status === 'refused') {
      dispatch(
        reportOutcome(attempt, { error: { code: 'payment_refused', details: state.refusal } }),
      );
    } else if (state.status === 'pending') {
      dispatch(attemptStatusChanged({ key, status: 'confirming' }));
    } else if (state.status === 'unreceived' && attempt.status === 'confirming') {
      dispatch(reportOutcome(attempt, { error: { code: 'unreachable' } }, { keepKey: true }));
    }
  };
}

export function lookUpOpenAttempts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const openAttempts = selectAttempts(getState()).filter(
      ({ status, sentAtMs }) =>
        status === 'confirming' ||
        (status === 'unreceived' && Date.now() - sentAtMs < LATE_ARRIVAL_MS),
    );
    await Promise.all(openAttempts.map((attempt) => dispatch(lookUpAttempt(attempt))));
  };
}

/** Runs at launch. A request that was being sent when the app closed has lost its reply. */
export function resumeAttempts(): AppThunk {
  return (dispatch, getState) => {
    for (const { key, status, sentAtMs } of selectAttempts(getState())) {
      if (status === 'sending') dispatch(attemptStatusChanged({ key, status: 'confirming' }));
      if (status === 'unreceived' && Date.now() - sentAtMs > DAY_MS)
        dispatch(attemptEnded({ key }));
    }
  };
}
