import { useTranslation } from 'react-i18next';
import { authEndpoints, passwordResetSchema } from '@/contract/auth';
import { callEndpoint } from '@/src/api/client';
import { FormTextField } from '@/src/components/common';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { CodeStep, type SentCodeProps } from './CodeStep';
import { EmailCodeFlow } from './EmailCodeFlow';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useOfferSignUp } from './useOfferSignUp';

const formSchema = passwordResetSchema.omit({ email: true });

function NewPasswordStep({ email, onBack }: SentCodeProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const completeSignIn = useCompleteSignIn();
  const offerSignUp = useOfferSignUp(email);
  const form = useZodForm(formSchema, {
    defaultValues: { code: '', password: '' },
    async onSubmit(values) {
      try {
        const body = { ...values, email };
        await completeSignIn(await callEndpoint(authEndpoints.resetPassword, { body }));
        showToast(t('auth.passwordSaved'));
      } catch (error) {
        await offerSignUp(error);
      }
    },
  });
  return (
    <CodeStep
      title={t('auth.reset.title')}
      submitLabel={t('auth.reset.submit')}
      form={form}
      email={email}
      onBack={onBack}
    >
      <FormTextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('auth.fields.newPassword')}
        hint={t('auth.fields.newPasswordHint')}
        onSubmitEditing={() => void form.submit()}
      />
    </CodeStep>
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  return (
    <EmailCodeFlow
      title={t('auth.reset.title')}
      message={t('auth.reset.message')}
      emailLabel={t('auth.fields.email')}
      defaultEmail={route.params?.email}
      ConfirmStep={NewPasswordStep}
    />
  );
}
