import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useToast } from '@/src/providers/ToastProvider';
import { useSendCode } from './useSendCode';

// A new code replaces the previous one, which needs time to arrive.
const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormat();
  const { showToast } = useToast();
  const { sendCode, isSending } = useSendCode();
  const isOffline = useIsOffline();
  const nowMs = useServerNow(1000).getTime();
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingMs = sentAtMs + RESEND_DELAY_MS - nowMs;
  const isTooSoon = remainingMs > 0;

  async function resendCode() {
    if (!(await sendCode(email))) return;
    setSentAtMs(nowMs);
    showToast(t('auth.code.resent'));
  }

  return (
    <Button
      variant="text"
      label={
        isTooSoon
          ? t('auth.code.resendIn', { countdown: formatCountdown(remainingMs) })
          : t('auth.code.resend')
      }
      isDisabled={isTooSoon || isOffline}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
