import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BookingDetail } from '@/contract/bookings';
import type { Payment } from '@/contract/payments';
import { AppText, Card, DetailRow, Icon, Section } from '@/src/components/common';
import { PaymentStatusBadge } from '@/src/features/payments';
import { useFormat } from '@/src/hooks/useFormat';
import { PriceRows } from './PriceRows';

interface PaymentCardProps {
  payment: Payment;
  /** Whether the payment covers other bookings too. */
  isShared: boolean;
}

function PaymentCard({ payment, isShared }: PaymentCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCents } = useFormat();
  const { id, status, method, amountCents, refundedCents, deferredRefundCents } = payment;
  return (
    <Card testID="payment-card" onPress={() => navigation.navigate('Receipt', { paymentId: id })}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PaymentStatusBadge status={status} />
        <View className="flex-row items-center gap-0.5">
          <AppText variant="label" color="primary">
            {t('bookings.price.receipt')}
          </AppText>
          <Icon name="chevron-forward" size={16} color="primary" />
        </View>
      </View>
      <DetailRow label={method} value={formatCents(amountCents)} />
      {refundedCents > 0 && (
        <DetailRow label={t('bookings.price.refund')} value={formatCents(-refundedCents)} />
      )}
      {deferredRefundCents > 0 && (
        <DetailRow
          label={t('bookings.price.deferredRefund')}
          value={formatCents(-deferredRefundCents)}
        />
      )}
      {isShared && (
        <AppText variant="caption" color="secondary">
          {t('bookings.price.sharedPayment')}
        </AppText>
      )}
    </Card>
  );
}

export function PaymentSection({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const duration = formatDuration(Date.parse(booking.end) - Date.parse(booking.start));
  return (
    <Section title={t('bookings.price.title')}>
      <Card>
        <PriceRows price={booking} subtotalLabel={t('bookings.price.parking', { duration })} />
      </Card>
      {booking.payments
        .filter(({ amountCents }) => amountCents > 0)
        .map((payment) => (
          <PaymentCard
            key={payment.id}
            payment={payment}
            isShared={payment.amountCents > booking.totalCents}
          />
        ))}
    </Section>
  );
}
