import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { refusalSchema } from '@/contract/payments';
import { isConnectionError, type ApiError } from '@/src/api/errors';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

/** The processor's own reason for a decline, or ours for another refusal. */
export function getRefusalMessage(t: TFunction, { code, details }: ApiError): string | undefined {
  const refusal = code === 'payment_refused' ? refusalSchema.safeParse(details).data : undefined;
  if (!refusal) return undefined;
  return refusal.kind === 'declined' ? refusal.reason : t(`payments.refusals.${refusal.kind}`);
}

/** Returns a function that words the failure of a payment attempt. */
export function usePaymentErrorText(): (error: ApiError) => { title?: string; message: string } {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    // An attempt reports a connection error only after the server has said that it has no record.
    if (isConnectionError(error)) return { message: t('payments.attempt.unreceived') };
    const refusalMessage = getRefusalMessage(t, error);
    if (!refusalMessage) return { message: getErrorMessage(error) };
    return { title: t('payments.attempt.declined'), message: refusalMessage };
  };
}
