import cardValidator from 'card-validator';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ControlRow, FormTextField } from '@/src/components/common';
import { formatCardNumber, formatExpiry, extractDigits } from './cardText';
import type { NewMethodForms } from './useNewMethodForms';

const COMMON_CARD_DIGITS = 16;

export function CardFields({ form }: { form: NewMethodForms['cardForm'] }) {
  const { t } = useTranslation();
  const { control, trigger, clearErrors } = form;
  const digits = extractDigits(useWatch({ control, name: 'number' }));
  const brand = cardValidator.number(digits).card;
  const fullLength = Math.min(COMMON_CARD_DIGITS, brand?.lengths.at(-1) ?? COMMON_CARD_DIGITS);

  // A mistyped number is reported at its last digit, while the card is still in hand.
  useEffect(() => {
    if (digits.length >= fullLength) void trigger('number');
    else if (digits) clearErrors('number');
  }, [digits, fullLength, trigger, clearErrors]);

  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="number"
        label={t('payments.card.number')}
        kind="integer"
        autoComplete="cc-number"
        formatText={formatCardNumber}
        trailing={
          brand && (
            <AppText variant="small" color="primary">
              {brand.type === 'american-express' ? 'Amex' : brand.niceType}
            </AppText>
          )
        }
      />
      <ControlRow>
        <FormTextField
          control={control}
          name="expiry"
          label={t('payments.card.expiry')}
          placeholder={t('payments.card.expiryFormat')}
          kind="integer"
          autoComplete="cc-exp"
          formatText={formatExpiry}
        />
        <FormTextField
          control={control}
          name="cvc"
          label={t('payments.card.cvc')}
          kind="integer"
          autoComplete="cc-csc"
          maxLength={4}
          formatText={extractDigits}
        />
      </ControlRow>
      <FormTextField
        control={control}
        name="holderName"
        label={t('payments.card.holderName')}
        kind="name"
        autoComplete="name"
      />
    </View>
  );
}
