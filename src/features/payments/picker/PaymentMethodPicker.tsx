import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  AppText,
  Banner,
  Checkbox,
  Icon,
  Section,
  Skeleton,
  type IconName,
} from '@/src/components/common';
import { formatMethodName, METHOD_ICONS } from '../methodDisplay';
import { AchAuthorization } from './AchAuthorization';
import { BankConsent, BankFields } from './BankFields';
import { CardFields } from './CardFields';
import type { PaymentSelection } from './usePaymentSelection';

interface PickerProps {
  selection: PaymentSelection;
}

interface MethodOptionProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function MethodOption({ icon, label, isSelected, onPress }: MethodOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-control border px-3 py-2 active:opacity-60 ${isSelected ? 'border-primary bg-primary-tint' : 'border-outline bg-card'}`}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={isSelected ? 'primary' : 'label'} />
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'primary' : 'foreground'}
        className="flex-1"
      >
        {label}
      </AppText>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'primary' : 'hint'}
      />
    </Pressable>
  );
}

function MethodOptions({ selection }: PickerProps) {
  const { t } = useTranslation();
  const { methods, savedMethod, newMethodType, setChoice } = selection;
  return (
    <View role="radiogroup" aria-label={t('payments.picker.title')} className="gap-2">
      {methods.map((method) => (
        <MethodOption
          key={method.id}
          icon={METHOD_ICONS[method.type]}
          label={formatMethodName(method)}
          isSelected={method === savedMethod}
          onPress={() => setChoice(method.id)}
        />
      ))}
      <MethodOption
        icon={methods.length > 0 ? 'add' : METHOD_ICONS.card}
        label={t('payments.picker.newCard')}
        isSelected={newMethodType === 'card'}
        onPress={() => setChoice('card')}
      />
      <MethodOption
        icon={methods.length > 0 ? 'add' : METHOD_ICONS.ach}
        label={t('payments.picker.newBank')}
        isSelected={newMethodType === 'bank'}
        onPress={() => setChoice('bank')}
      />
    </View>
  );
}

function MethodDetails({ selection }: PickerProps) {
  const { t } = useTranslation();
  const { savedMethod, newMethodType, forms, shouldSave, totalCents, isRequest } = selection;
  const debit =
    totalCents === undefined ? undefined : { amountCents: totalCents, isOnApproval: isRequest };

  if (savedMethod) {
    if (savedMethod.type !== 'ach' || !debit) return null;
    return <AchAuthorization last4={savedMethod.last4} debit={debit} isSaving={false} />;
  }
  return (
    <View className="gap-1 pt-1">
      {newMethodType === 'card' ? (
        <CardFields form={forms.cardForm} />
      ) : (
        <BankFields form={forms.bankForm} />
      )}
      {selection.canSave && (
        <Checkbox
          label={t('payments.picker.save')}
          value={shouldSave}
          onChange={selection.setShouldSave}
        />
      )}
      {newMethodType === 'bank' && debit && (
        <BankConsent form={forms.bankForm} debit={debit} isSaving={shouldSave} />
      )}
    </View>
  );
}

/** The "Payment method" section, with its title. It renders nothing when the total is zero. */
export function PaymentMethodPicker({ selection }: PickerProps) {
  const { t } = useTranslation();
  const { methodsQuery } = selection;
  if (selection.totalCents === 0) return null;
  if (selection.isLoading) {
    return (
      <Section title={t('payments.picker.title')}>
        <Skeleton className="h-28" />
      </Section>
    );
  }

  return (
    <Section title={t('payments.picker.title')}>
      {!methodsQuery.currentData && (
        <Banner
          tone="warning"
          message={t('payments.picker.loadFailed')}
          action={{ label: t('common.retry'), onPress: methodsQuery.refetch }}
        />
      )}
      <MethodOptions selection={selection} />
      <MethodDetails selection={selection} />
      {selection.isRequest && (
        <AppText variant="caption" color="secondary">
          {t('payments.picker.keptForRequest')}
        </AppText>
      )}
    </Section>
  );
}
