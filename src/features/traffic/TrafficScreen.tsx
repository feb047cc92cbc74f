import { useTranslation } from 'react-i18next';
import { Screen } from '@/src/components/common';

export function TrafficScreen() {
  const { t } = useTranslation();
  return <Screen title={t('shell.tabs.Traffic')} />;
}
