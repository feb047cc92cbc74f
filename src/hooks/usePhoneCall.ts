import { useTranslation } from 'react-i18next';
import { useDevice } from '@/src/device/DeviceContext';
import { useToast } from '@/src/providers/ToastProvider';

/** Returns a function that opens the dialer with an E.164 number. */
export function usePhoneCall() {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  const { showToast } = useToast();
  return (phone: string) =>
    openUrl(`tel:${phone}`).catch(() => showToast(t('common.cannotCall'), 'danger'));
}
