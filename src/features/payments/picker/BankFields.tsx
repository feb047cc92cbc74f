import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormCheckbox, FormChoiceChips, FormTextField } from '@/src/components/common';
import { AchAuthorization, type AchAuthorizationProps } from './AchAuthorization';
import { extractDigits } from './cardText';
import type { NewMethodForms } from './useNewMethodForms';

const ACCOUNT_TYPES = ['checking', 'savings'] as const;
const HOLDER_TYPES = ['personal', 'business'] as const;

interface BankFormProps {
  form: NewMethodForms['bankForm'];
}

export function BankFields({ form: { control } }: BankFormProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="routingNumber"
        label={t('payments.bank.routingNumber')}
        hint={t('payments.bank.routingHint')}
        kind="integer"
        autoComplete="off"
        formatText={extractDigits}
      />
      <FormTextField
        control={control}
        name="accountNumber"
        label={t('payments.bank.accountNumber')}
        kind="integer"
        autoComplete="off"
        formatText={extractDigits}
      />
      <FormTextField
        control={control}
        name="holderName"
        label={t('payments.bank.holderName')}
        kind="name"
      />
      <FormChoiceChips
        control={control}
        name="accountType"
        label={t('payments.bank.accountType')}
        options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`payments.bank.${value}`) }))}
      />
      <FormChoiceChips
        control={control}
        name="holderType"
        label={t('payments.bank.holderType')}
        options={HOLDER_TYPES.map((value) => ({ value, label: t(`payments.bank.${value}`) }))}
      />
    </View>
  );
}

/** The authorization for the account in `form`, with the checkbox that accepts it. */
export function BankConsent({
  form: { control },
  ...terms
}: BankFormProps & Omit<AchAuthorizationProps, 'last4'>) {
  const { t } = useTranslation();
  const accountNumber = useWatch({ control, name: 'accountNumber' });
  return (
    <View>
      <AchAuthorization
        {...terms}
        last4={accountNumber.length >= 4 ? accountNumber.slice(-4) : undefined}
      />
      <FormCheckbox control={control} name="consent" label={t('payments.bank.consent')} />
    </View>
  );
}
