import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { authEndpoints, codeSchema, passwordSchema } from '@/contract/auth';
import { emailSchema } from '@/contract/primitives';
import { callEndpoint } from '@/src/api/client';
import {
  AppText,
  Button,
  Divider,
  FormScroll,
  FormTextField,
  Screen,
  SubmitButton,
} from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { AuthIntro } from './AuthIntro';
import { CodeStep, type SentCodeProps } from './CodeStep';
import { getNextFieldProps } from './getNextFieldProps';
import { useCompleteSignIn } from './useCompleteSignIn';
import { useOfferSignUp } from './useOfferSignUp';
import { useSendCode } from './useSendCode';

const passwordFormSchema = z.object({ email: emailSchema, password: passwordSchema });
const codeFormSchema = z.object({ code: codeSchema });

function SignInCodeStep({ email, onBack }: SentCodeProps) {
  const { t } = useTranslation();
  const completeSignIn = useCompleteSignIn();
  const offerSignUp = useOfferSignUp(email);
  const form = useZodForm(codeFormSchema, {
    defaultValues: { code: '' },
    onSubmit: ({ code }) =>
      callEndpoint(authEndpoints.signIn, { body: { email, code } }).then(
        completeSignIn,
        offerSignUp,
      ),
  });
  return (
    <CodeStep
      title={t('common.signIn')}
      submitLabel={t('common.signIn')}
      form={form}
      email={email}
      onBack={onBack}
    />
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const completeSignIn = useCompleteSignIn();
  const { sendCode, isSending } = useSendCode();
  const [recipient, setRecipient] = useState<string>();
  const form = useZodForm(passwordFormSchema, {
    defaultValues: { email: '', password: '' },
    onSubmit: (body) => callEndpoint(authEndpoints.signIn, { body }).then(completeSignIn),
  });

  async function switchToCode() {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(form.getValues('email'));
    if (await sendCode(email)) setRecipient(email);
  }

  function openWithEmail(name: 'SignUp' | 'ResetPassword') {
    navigation.navigate(name, { email: form.getValues('email') });
  }

  if (recipient) return <SignInCodeStep email={recipient} onBack={() => setRecipient(undefined)} />;
  return (
    <Screen
      title={t('common.signIn')}
      footer={<SubmitButton form={form} label={t('common.signIn')} />}
    >
      <FormScroll>
        <AuthIntro heading={t('auth.signIn.heading')} message={t('auth.signIn.message')} />
        <FormTextField
          control={form.control}
          name="email"
          kind="email"
          label={t('auth.fields.email')}
          textContentType="username"
          {...getNextFieldProps(() => form.setFocus('password'))}
        />
        <View>
          <FormTextField
            control={form.control}
            name="password"
            kind="password"
            label={t('auth.fields.password')}
            enterKeyHint="done"
            onSubmitEditing={() => void form.submit()}
          />
          <Button
            variant="text"
            className="-mr-4 mb-1 self-end"
            label={t('auth.signIn.forgotPassword')}
            onPress={() => openWithEmail('ResetPassword')}
          />
          <Button
            variant="outlined"
            icon="mail-outline"
            label={t('auth.signIn.useCode')}
            isDisabled={isOffline}
            isLoading={isSending}
            onPress={switchToCode}
          />
        </View>
        <Divider />
        <View className="gap-2">
          <AppText color="secondary" className="text-center">
            {t('auth.signIn.noAccount')}
          </AppText>
          <Button
            variant="tinted"
            label={t('auth.signUp.title')}
            onPress={() => openWithEmail('SignUp')}
          />
        </View>
      </FormScroll>
    </Screen>
  );
}
