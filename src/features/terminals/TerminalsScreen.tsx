import { useTranslation } from 'react-i18next';
import { Screen } from '@/src/components/common';

export function TerminalsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('shell.tabs.Terminals')} />;
}
