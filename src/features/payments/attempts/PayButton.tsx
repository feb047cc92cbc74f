import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import type { PaymentAttempt } from './usePaymentAttempt';
import { usePaymentErrorText } from './usePaymentErrorText';

interface PayButtonProps {
  attempt: PaymentAttempt;
  label: string;
  /** Validates the screen's own fields, then calls `attempt.submitPayment`. */
  onPress: () => unknown;
  isDisabled?: boolean;
}

/** A screen's paying button, under the progress or the failure of `attempt`. Disabled offline. */
export function PayButton({ attempt, label, onPress, isDisabled = false }: PayButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getErrorText = usePaymentErrorText();
  return (
    <View aria-live="polite" className="gap-2">
      {attempt.isConfirming && (
        <Banner
          icon="time-outline"
          title={t('payments.attempt.confirming')}
          message={t(
            isOffline ? 'payments.attempt.confirmingOffline' : 'payments.attempt.confirmingOnline',
          )}
        />
      )}
      {attempt.error && !attempt.isBusy && (
        <Banner tone="danger" {...getErrorText(attempt.error)} />
      )}
      <Button
        label={label}
        isDisabled={isDisabled || isOffline || !attempt.isReady}
        isLoading={attempt.isBusy}
        onPress={onPress}
      />
    </View>
  );
}
