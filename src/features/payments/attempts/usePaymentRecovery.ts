import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCents } from '@/contract/rules/format';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useDialog } from '@/src/providers/DialogProvider';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { selectAttempts } from '@/src/store/paymentAttemptsSlice';
import { lookUpOpenAttempts, resumeAttempts } from './attemptThunks';
import { addOutcomeListener, type PaymentOutcome } from './outcomeListeners';
import { usePaymentErrorText } from './usePaymentErrorText';

const FIRST_POLL_DELAY_MS = 1000;
const MAX_POLL_DELAY_MS = 8000;

function useAttemptPolling(): void {
  const dispatch = useAppDispatch();
  const attempts = useAppSelector(selectAttempts);
  const isOffline = useIsOffline();

  useEffect(() => dispatch(resumeAttempts()), [dispatch]);

  useEffect(() => {
    if (attempts.length === 0 || isOffline) return undefined;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function pollAttempts(delayMs: number) {
      await dispatch(lookUpOpenAttempts());
      if (isStopped) return;
      timer = setTimeout(
        () => void pollAttempts(Math.min(delayMs * 2, MAX_POLL_DELAY_MS)),
        delayMs,
      );
    }

    void pollAttempts(FIRST_POLL_DELAY_MS);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [attempts, isOffline, dispatch]);
}

/** Finds the outcome of every unfinished payment, and announces one whose screen is closed. */
export function usePaymentRecovery(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showAlert, showConfirm } = useDialog();
  const getErrorText = usePaymentErrorText();

  const announceOutcome = useEffectEvent(async (outcome: PaymentOutcome) => {
    if ('error' in outcome) {
      await showAlert({
        title: t('payments.recovery.failed'),
        message: getErrorText(outcome.error).message,
      });
      return;
    }
    const { status, orderNo, amountCents, bookingId } = outcome.result.payment;
    const kind = status === 'authorized' || status === 'voided' ? 'requested' : 'paid';
    const shouldOpenBooking = await showConfirm({
      title: t(`payments.recovery.${kind}.title`),
      message: t(`payments.recovery.${kind}.message`, {
        orderNo,
        amount: formatCents(amountCents),
      }),
      confirmLabel: t('common.viewBooking'),
      cancelLabel: t('common.close'),
    });
    if (shouldOpenBooking) navigation.navigate('BookingDetail', { bookingId });
  });
  useEffect(() => addOutcomeListener(null, (outcome) => void announceOutcome(outcome)), []);

  useAttemptPolling();
}
