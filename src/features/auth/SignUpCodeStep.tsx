import { useTranslation } from 'react-i18next';
import { authEndpoints, signUpSchema, type SignUpInput } from '@/contract/auth';
import { callEndpoint } from '@/src/api/client';
import { toApiError } from '@/src/api/errors';
import { useSettings } from '@/src/hooks/useSettings';
import { useZodForm } from '@/src/hooks/useZodForm';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';
import { CodeStep } from './CodeStep';
import { useCompleteSignIn } from './useCompleteSignIn';

export type SignUpDetails = Omit<SignUpInput, 'code' | 'language'>;

const formSchema = signUpSchema.pick({ code: true });

export function SignUpCodeStep({
  details,
  onBack,
}: {
  details: SignUpDetails;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { showConfirm } = useDialog();
  const { showToast } = useToast();
  const completeSignIn = useCompleteSignIn();
  const { email } = details;

  /** A sign-up that is refused with `email_taken` leaves its code valid. */
  async function offerSignIn(code: string) {
    const isConfirmed = await showConfirm({
      title: t('auth.signUp.existsTitle'),
      message: t('auth.signUp.existsMessage', { email }),
      confirmLabel: t('common.signIn'),
    });
    if (!isConfirmed) return;
    await completeSignIn(await callEndpoint(authEndpoints.signIn, { body: { email, code } }));
  }

  const form = useZodForm(formSchema, {
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      try {
        const body = { ...details, code, language };
        await completeSignIn(await callEndpoint(authEndpoints.signUp, { body }));
        showToast(t('auth.signUp.created'));
      } catch (error) {
        if (toApiError(error).code !== 'email_taken') throw error;
        await offerSignIn(code);
      }
    },
  });

  return (
    <CodeStep
      title={t('auth.signUp.title')}
      submitLabel={t('auth.signUp.title')}
      form={form}
      email={email}
      onBack={onBack}
    />
  );
}
