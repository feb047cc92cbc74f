import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Divider, MenuRow, Section } from '@/src/components/common';
import { useUser } from '@/src/navigation/AccessGate';
import { useHasPassword } from './useHasPassword';

export function CredentialsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useUser();
  const hasPassword = useHasPassword();
  return (
    <Section title={t('account.profile.credentials')}>
      <Card isPadded={false}>
        <MenuRow
          icon="mail-outline"
          label={t('account.email.title')}
          description={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <Divider />
        <MenuRow
          icon="key-outline"
          label={t(hasPassword ? 'account.password.change' : 'account.password.set')}
          description={hasPassword ? undefined : t('account.password.none')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
    </Section>
  );
}
