import { useTranslation } from 'react-i18next';
import { Screen } from '@/src/components/common';

export function SignInScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.signIn')} />;
}
