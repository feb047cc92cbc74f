import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScroll, FormTextField, Screen, SubmitButton } from '@/src/components/common';
import type { useZodForm } from '@/src/hooks/useZodForm';
import { AuthIntro } from './AuthIntro';
import { ResendCodeButton } from './ResendCodeButton';

export interface SentCodeProps {
  /** The address that the code went to. */
  email: string;
  /** Shows the previous step. */
  onBack: () => void;
}

interface CodeStepProps<
  Values extends FieldValues,
  Output extends FieldValues,
> extends SentCodeProps {
  title: string;
  submitLabel: string;
  form: ReturnType<typeof useZodForm<Values, Output>>;
  /** The form's other fields. */
  children?: ReactNode;
}

/** The second step of each flow that confirms an address. Back returns to the first step. */
export function CodeStep<Values extends { code: string }, Output extends FieldValues>({
  title,
  submitLabel,
  form,
  email,
  onBack,
  children,
}: CodeStepProps<Values, Output>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // A successful submit closes the screen, as does a sign-up that finishes above it.
  usePreventRemove(isFocused && !form.formState.isSubmitting, onBack);

  return (
    <Screen title={title} footer={<SubmitButton form={form} label={submitLabel} />}>
      <FormScroll>
        <AuthIntro heading={t('auth.code.heading')} message={t('auth.code.message', { email })} />
        <FormTextField
          autoFocus
          control={form.control}
          name={'code' as FieldPath<Values>}
          kind="code"
          label={t('auth.code.label')}
          hint={t('auth.code.hint')}
          onSubmitEditing={() => void form.submit()}
        />
        {children}
        <ResendCodeButton email={email} />
      </FormScroll>
    </Screen>
  );
}
