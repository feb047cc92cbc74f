import { useTranslation } from 'react-i18next';
import { useListPaymentMethodsQuery } from '@/src/api/paymentMethods';
import { Button, EmptyState, QueryList, Screen } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import type { ScreenProps } from '@/src/navigation/routes';
import { MethodCard } from './MethodCard';

export function PaymentMethodsScreen({ navigation }: ScreenProps<'PaymentMethods'>) {
  const { t } = useTranslation();
  const query = useListPaymentMethodsQuery();
  const isOffline = useIsOffline();
  return (
    <Screen
      title={t('payments.methods.title')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          icon="add"
          label={t('payments.methods.add')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('AddPaymentMethod')}
        />
      }
    >
      <QueryList
        query={query}
        getKey={({ id }) => id}
        renderItem={(method) => <MethodCard method={method} />}
        empty={
          <EmptyState
            icon="card-outline"
            title={t('payments.methods.empty')}
            description={t('payments.methods.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
