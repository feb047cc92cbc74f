import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/src/components/common';
import { useDevice } from '@/src/device/DeviceContext';
import { usePort } from '@/src/hooks/usePort';
import { useDialog } from '@/src/providers/DialogProvider';

export function SupportRow() {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  const { showAlert } = useDialog();
  const { supportEmail: email } = usePort();
  const label = t('account.support');

  async function openMailApp() {
    try {
      await openUrl(`mailto:${email}`);
    } catch {
      // The phone has no mail app.
      await showAlert({ title: label, message: t('account.supportFallback', { email }) });
    }
  }

  return (
    <MenuRow icon="help-buoy-outline" label={label} description={email} onPress={openMailApp} />
  );
}
