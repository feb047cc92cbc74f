import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { contactSchema } from '@/contract/auth';
import { FormTextField } from '@/src/components/common';
import { getNextFieldProps } from './getNextFieldProps';

/** The name, phone and company fields of the enclosing `FormProvider`. */
export function ContactFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<z.input<typeof contactSchema>>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('auth.fields.name')}
        {...getNextFieldProps(() => setFocus('company'))}
      />
      <FormTextField
        control={control}
        name="company"
        kind="name"
        autoComplete="organization"
        label={t('auth.fields.company')}
        hint={t('auth.fields.companyHint')}
        {...getNextFieldProps(() => setFocus('phone'))}
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t('auth.fields.phone')}
        hint={t('auth.fields.phoneHint')}
      />
    </>
  );
}
