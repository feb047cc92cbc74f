import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { customerRoleSchema, newPasswordSchema, signUpSchema } from '@/contract/auth';
import {
  FormChoiceChips,
  FormScroll,
  FormTextField,
  Screen,
  SubmitButton,
} from '@/src/components/common';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { allowBlank } from './allowBlank';
import { ContactFields } from './ContactFields';
import { getNextFieldProps } from './getNextFieldProps';
import { requestCode } from './requestCode';
import { SignUpCodeStep, type SignUpDetails } from './SignUpCodeStep';

const formSchema = signUpSchema.omit({ code: true, language: true }).extend({
  password: allowBlank(newPasswordSchema),
});

/** The code step is not a route of its own, because route params must not hold the password. */
export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const [details, setDetails] = useState<SignUpDetails>();
  const form = useZodForm(formSchema, {
    defaultValues: {
      role: 'driver',
      name: '',
      company: '',
      phone: '',
      defaultPlate: '',
      email: route.params?.email ?? '',
      password: '',
    },
    async onSubmit(values) {
      await requestCode(values.email);
      setDetails(values);
    },
  });
  const { control } = form;
  useDiscardGuard(form.formState.isDirty && !details);

  if (details) return <SignUpCodeStep details={details} onBack={() => setDetails(undefined)} />;
  return (
    <Screen
      title={t('auth.signUp.title')}
      footer={<SubmitButton form={form} label={t('auth.signUp.continue')} />}
    >
      <FormScroll>
        <FormChoiceChips
          control={control}
          name="role"
          label={t('auth.signUp.role')}
          options={customerRoleSchema.options.map((value) => ({
            value,
            label: t(`auth.roles.${value}`),
          }))}
        />
        <FormProvider {...form}>
          <ContactFields />
        </FormProvider>
        <FormTextField
          control={control}
          name="defaultPlate"
          kind="plate"
          label={t('auth.fields.plate')}
          {...getNextFieldProps(() => form.setFocus('email'))}
        />
        <FormTextField
          control={control}
          name="email"
          kind="email"
          textContentType="username"
          label={t('auth.fields.email')}
          hint={t('auth.signUp.emailHint')}
          {...getNextFieldProps(() => form.setFocus('password'))}
        />
        <FormTextField
          control={control}
          name="password"
          kind="newPassword"
          label={t('auth.signUp.password')}
          hint={t('auth.signUp.passwordHint')}
          onSubmitEditing={() => void form.submit()}
        />
      </FormScroll>
    </Screen>
  );
}
