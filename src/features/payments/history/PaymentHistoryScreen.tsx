import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PaymentHistoryItem } from '@/contract/receipts';
import { useListPaymentsInfiniteQuery } from '@/src/api/payments';
import {
  AppText,
  Card,
  EmptyState,
  PortTimeNote,
  QueryList,
  Screen,
} from '@/src/components/common';
import { useFindParkingAction } from '@/src/hooks/useFindParkingAction';
import { useFormat } from '@/src/hooks/useFormat';
import type { ScreenProps } from '@/src/navigation/routes';
import { PaymentStatusBadge } from './PaymentStatusBadge';
import { useReceiptLabels } from './useReceiptLabels';

function PaymentCard({ payment, onPress }: { payment: PaymentHistoryItem; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatCents, formatInstant } = useFormat();
  const labels = useReceiptLabels();
  return (
    <Card onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <PaymentStatusBadge status={payment.status} />
        <AppText
          variant="heading"
          color={payment.status === 'voided' ? 'secondary' : 'foreground'}
          className="ml-auto"
        >
          {formatCents(payment.amountCents)}
        </AppText>
      </View>
      <View className="gap-0.5">
        <AppText variant="row">
          {payment.orderNo} · {labels.purposes[payment.purpose]}
        </AppText>
        <AppText variant="caption" color="secondary">
          {[formatInstant(payment.at, 'fullDateTime'), payment.method].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {payment.refundedCents > 0 && (
        <AppText variant="captionStrong" color="primary">
          {t('payments.history.refunded', { amount: formatCents(payment.refundedCents) })}
        </AppText>
      )}
      {payment.deferredRefundCents > 0 && (
        <AppText variant="captionStrong" color="primary">
          {t('payments.history.refundDue', { amount: formatCents(payment.deferredRefundCents) })}
        </AppText>
      )}
    </Card>
  );
}

export function PaymentHistoryScreen({ navigation }: ScreenProps<'PaymentHistory'>) {
  const { t } = useTranslation();
  const findParkingAction = useFindParkingAction();
  const query = useListPaymentsInfiniteQuery();
  return (
    <Screen title={t('payments.history.title')} fetchedAt={query.fulfilledTimeStamp}>
      <QueryList
        query={query}
        getKey={({ id }) => id}
        renderItem={(payment) => (
          <PaymentCard
            payment={payment}
            onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
          />
        )}
        footer={<PortTimeNote />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('payments.history.empty')}
            description={t('payments.history.emptyHint')}
            action={findParkingAction}
          />
        }
      />
    </Screen>
  );
}
