import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/common';
import { usePushPermission } from './usePushPermission';

/** Renders nothing unless the push permission is denied. */
export function PushDeniedBanner() {
  const { t } = useTranslation();
  const { permission, openSettings } = usePushPermission();

  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('notices.pushDenied.title')}
      message={t('notices.pushDenied.message')}
      action={{ label: t('notices.pushDenied.action'), onPress: openSettings }}
    />
  );
}
