import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { addApiListener } from '@/src/api/client';
import { useToast } from '@/src/providers/ToastProvider';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { signInOpened } from '@/src/store/sessionSlice';

/** Opens sign-in when the session has expired, and shows "Not allowed" after a 403. */
export function useAccessErrors(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const shouldOpenSignIn = useAppSelector((state) => state.session.shouldOpenSignIn);

  useEffect(() => {
    if (!shouldOpenSignIn) return;
    dispatch(signInOpened());
    navigation.navigate('SignIn');
    showToast(t('shell.sessionExpired'), 'info');
  }, [shouldOpenSignIn, dispatch, navigation, showToast, t]);

  useEffect(
    () =>
      addApiListener((event) => {
        if (event.type === 'forbidden') showToast(t('errors.forbidden'), 'danger');
      }),
    [showToast, t],
  );
}
