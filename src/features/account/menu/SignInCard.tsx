import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card } from '@/src/components/common';

export function SignInCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <AppText variant="title">{t('account.guest.title')}</AppText>
      <AppText color="secondary" className="pb-2">
        {t('account.guest.message')}
      </AppText>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        variant="tinted"
        label={t('auth.signUp.title')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </Card>
  );
}
