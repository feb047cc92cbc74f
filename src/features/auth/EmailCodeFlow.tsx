import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '@/contract/primitives';
import { AppText, FormScroll, FormTextField, Screen, SubmitButton } from '@/src/components/common';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { SentCodeProps } from './CodeStep';
import { requestCode } from './requestCode';

const formSchema = z.object({ email: emailSchema });

interface EmailCodeFlowProps {
  title: string;
  message: string;
  emailLabel: string;
  defaultEmail?: string;
  ConfirmStep: ComponentType<SentCodeProps>;
}

/** Asks for an e-mail address, sends a code to it, and then shows `ConfirmStep`. */
export function EmailCodeFlow({
  title,
  message,
  emailLabel,
  defaultEmail = '',
  ConfirmStep,
}: EmailCodeFlowProps) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string>();
  const form = useZodForm(formSchema, {
    defaultValues: { email: defaultEmail },
    async onSubmit({ email }) {
      await requestCode(email);
      setRecipient(email);
    },
  });

  if (recipient) return <ConfirmStep email={recipient} onBack={() => setRecipient(undefined)} />;
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t('auth.code.send')} />}>
      <FormScroll>
        <AppText color="secondary">{message}</AppText>
        <FormTextField
          control={form.control}
          name="email"
          kind="email"
          label={emailLabel}
          enterKeyHint="send"
          onSubmitEditing={() => void form.submit()}
        />
      </FormScroll>
    </Screen>
  );
}
