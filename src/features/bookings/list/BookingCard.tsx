import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Booking } from '@/contract/bookings';
import { AppText, Badge, Card, Divider } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { isOverstaying, needsAnotherMethod } from '../bookingRules';
import { BookingStatusBadge } from '../BookingStatusBadge';
import { useBookingText } from '../useBookingText';

interface BookingCardProps {
  booking: Booking;
  now: Date;
}

function BookingBadges({ booking, now }: BookingCardProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <BookingStatusBadge status={booking.status} />
      {isOverstaying(booking, now) && (
        <Badge tone="danger" icon="alarm-outline" label={t('bookings.badges.overstaying')} />
      )}
      {(booking.owedCents > 0 || needsAnotherMethod(booking)) && (
        <Badge tone="danger" icon="card-outline" label={t('bookings.badges.paymentDue')} />
      )}
      {booking.recurrence && (
        <Badge icon="repeat" label={t(`bookings.badges.${booking.recurrence.freq}`)} />
      )}
      {booking.extendsBookingId !== null && (
        <Badge icon="add-circle-outline" label={t('bookings.badges.extension')} />
      )}
    </View>
  );
}

export function BookingCard({ booking, now }: BookingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStay, formatCents } = useFormat();
  const loadText = useBookingText().describeLoad(booking);
  return (
    <Card
      testID="booking-card"
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <View className="flex-row gap-3">
        <View className="flex-1 gap-2">
          <BookingBadges booking={booking} now={now} />
          <AppText variant="title">{booking.zoneName}</AppText>
        </View>
        {booking.status === 'active' && booking.spaceNo !== null && (
          <View className="items-end">
            <AppText variant="caption" color="secondary">
              {t('bookings.pass.space')}
            </AppText>
            <AppText variant="figure" color="primary">
              {booking.spaceNo}
            </AppText>
          </View>
        )}
      </View>
      <View className="gap-0.5 pb-1">
        <AppText variant="bodyStrong">{formatStay(booking)}</AppText>
        <AppText color="label">
          {booking.plate} · {t(`truck.equipment.${booking.equipment}`)}
        </AppText>
        {loadText ? <AppText color="label">{loadText}</AppText> : null}
        {booking.rejectReason ? <AppText color="danger">{booking.rejectReason}</AppText> : null}
      </View>
      <Divider />
      <View className="flex-row items-center justify-between gap-3 pt-1">
        <AppText color="secondary">{booking.orderNo}</AppText>
        <AppText variant="row">{formatCents(booking.totalCents)}</AppText>
      </View>
    </Card>
  );
}
