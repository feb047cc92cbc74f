import { useTranslation } from 'react-i18next';
import { useDevice } from '@/src/device/DeviceContext';
import { useToast } from '@/src/providers/ToastProvider';

/** Actions that open another app. Each shows a toast when the phone has none for it. */
export function useExternalApps() {
  const { t } = useTranslation();
  const device = useDevice();
  const { showToast } = useToast();

  function addFailureToast<Input>(action: (input: Input) => Promise<unknown>) {
    return (input: Input) =>
      action(input).catch(() => showToast(t('common.appNotOpened'), 'danger'));
  }

  return {
    callPhone: addFailureToast((phone: string) => device.openUrl(`tel:${phone}`)),
    openDirections: addFailureToast(device.openInMaps),
    shareText: addFailureToast(device.shareText),
  };
}
