import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toApiError } from '@/src/api/errors';
import { useDialog } from '@/src/providers/DialogProvider';

/** Returns a rejection handler that offers sign-up on `account_not_found`, and rethrows the rest. */
export function useOfferSignUp(email: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirm } = useDialog();
  return async (error: unknown) => {
    if (toApiError(error).code !== 'account_not_found') throw error;
    const isConfirmed = await showConfirm({
      title: t('auth.signUp.offerTitle'),
      message: t('auth.signUp.offerMessage', { email }),
      confirmLabel: t('auth.signUp.title'),
    });
    if (isConfirmed) navigation.navigate('SignUp', { email });
  };
}
