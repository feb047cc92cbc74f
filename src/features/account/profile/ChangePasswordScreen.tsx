import { useTranslation } from 'react-i18next';
import { accountEndpoints, passwordChangeSchema } from '@/contract/account';
import { passwordSchema } from '@/contract/auth';
import { callEndpoint } from '@/src/api/client';
import { Button, FormScroll, FormTextField, Screen, SubmitButton } from '@/src/components/common';
import { allowBlank, getNextFieldProps } from '@/src/features/auth';
import { useZodForm } from '@/src/hooks/useZodForm';
import { useUser } from '@/src/navigation/AccessGate';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { useProfileActions } from '../useProfileActions';
import { useHasPassword } from './useHasPassword';

const formSchema = passwordChangeSchema.extend({ currentPassword: allowBlank(passwordSchema) });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { email } = useUser();
  const hasPassword = useHasPassword();
  const { storeProfile } = useProfileActions();
  const { showToast } = useToast();
  const form = useZodForm(formSchema, {
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(body) {
      storeProfile(await callEndpoint(accountEndpoints.changePassword, { body }));
      showToast(t('auth.passwordSaved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <FormScroll>
        {hasPassword && (
          <FormTextField
            control={form.control}
            name="currentPassword"
            kind="password"
            label={t('account.password.current')}
            {...getNextFieldProps(() => form.setFocus('password'))}
          />
        )}
        <FormTextField
          control={form.control}
          name="password"
          kind="newPassword"
          label={t('auth.fields.newPassword')}
          hint={t('auth.fields.newPasswordHint')}
          onSubmitEditing={() => void form.submit()}
        />
        {hasPassword && (
          <Button
            variant="text"
            label={t('auth.signIn.forgotPassword')}
            onPress={() => navigation.replace('ResetPassword', { email })}
          />
        )}
      </FormScroll>
    </Screen>
  );
}
