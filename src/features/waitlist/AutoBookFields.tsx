import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentMethod } from '@/contract/paymentMethods';
import type { ZoneResult } from '@/contract/zones';
import { useListPaymentMethodsQuery } from '@/src/api/paymentMethods';
import {
  AppText,
  Banner,
  FormSelectField,
  FormTextField,
  QueryState,
  Skeleton,
} from '@/src/components/common';
import { formatMethodName } from '@/src/features/payments';
import { useFormat } from '@/src/hooks/useFormat';
import type { JoinForm } from './useJoinForm';

interface AutoBookFieldsProps {
  form: JoinForm;
  /** The zones that could make the offer. Each one's total is a possible price limit. */
  zones: ZoneResult[];
}

function MethodField({ form, methods }: { form: JoinForm; methods: PaymentMethod[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, setValue, formState } = form;
  const defaultMethodId = methods.find(({ isDefault }) => isDefault)?.id;
  useEffect(() => {
    if (defaultMethodId) setValue('methodId', defaultMethodId, { shouldValidate: true });
  }, [defaultMethodId, setValue]);

  if (methods.length === 0) {
    return (
      <Banner
        tone={formState.errors.methodId ? 'danger' : 'warning'}
        icon="card-outline"
        message={t('waitlist.autoBook.needsMethod')}
        action={{
          label: t('waitlist.autoBook.addMethod'),
          onPress: () => navigation.navigate('AddPaymentMethod'),
        }}
      />
    );
  }
  return (
    <FormSelectField
      control={control}
      name="methodId"
      label={t('payments.picker.title')}
      options={methods.map((method) => ({ value: method.id, label: formatMethodName(method) }))}
    />
  );
}

export function AutoBookFields({ form, zones }: AutoBookFieldsProps) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const methodsQuery = useListPaymentMethodsQuery();
  const { control, setValue } = form;

  const totals = zones.map(({ quote }) => quote.totalCents).sort((a, b) => a - b);
  const highestTotal = Math.max(...totals);
  useEffect(() => setValue('maxTotalCents', String(highestTotal)), [highestTotal, setValue]);

  function formatLimit(totalCents: number): string {
    const limit = formatCents(totalCents);
    if (zones.length === 1) return limit;
    return t('waitlist.autoBook.limitOption', { limit, count: totals.lastIndexOf(totalCents) + 1 });
  }

  return (
    <>
      <FormTextField control={control} name="plate" kind="plate" label={t('truck.plateLabel')} />
      <QueryState query={methodsQuery} skeleton={<Skeleton className="h-20" />}>
        {({ items }) => <MethodField form={form} methods={items} />}
      </QueryState>
      <FormSelectField
        control={control}
        name="maxTotalCents"
        label={t('waitlist.autoBook.limit')}
        options={[...new Set(totals)].map((total) => ({
          value: String(total),
          label: formatLimit(total),
        }))}
      />
      <AppText variant="caption" color="secondary">
        {t('waitlist.autoBook.terms')}
      </AppText>
    </>
  );
}
