import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { accountEndpoints } from '@/contract/account';
import { codeSchema, passwordSchema } from '@/contract/auth';
import { callEndpoint } from '@/src/api/client';
import { FormTextField } from '@/src/components/common';
import { allowBlank, CodeStep, EmailCodeFlow, type SentCodeProps } from '@/src/features/auth';
import { useZodForm } from '@/src/hooks/useZodForm';
import { useUser } from '@/src/navigation/AccessGate';
import { useToast } from '@/src/providers/ToastProvider';
import { useProfileActions } from '../useProfileActions';
import { useHasPassword } from './useHasPassword';

const formSchema = z.object({ code: codeSchema, currentPassword: allowBlank(passwordSchema) });

function ConfirmEmailStep({ email, onBack }: SentCodeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { storeProfile } = useProfileActions();
  const hasPassword = useHasPassword();
  const form = useZodForm(formSchema, {
    defaultValues: { code: '', currentPassword: '' },
    async onSubmit(values) {
      storeProfile(
        await callEndpoint(accountEndpoints.changeEmail, { body: { ...values, email } }),
      );
      showToast(t('account.email.saved'));
      navigation.goBack();
    },
  });
  const title = t('account.email.title');

  return (
    <CodeStep title={title} submitLabel={title} form={form} email={email} onBack={onBack}>
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          kind="password"
          label={t('account.password.current')}
          onSubmitEditing={() => void form.submit()}
        />
      )}
    </CodeStep>
  );
}

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <EmailCodeFlow
      title={t('account.email.title')}
      message={t('account.email.message', { email })}
      emailLabel={t('account.email.label')}
      ConfirmStep={ConfirmEmailStep}
    />
  );
}
