import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GateBooking } from '@/contract/lot';
import { AppText, Badge, Card } from '@/src/components/common';
import { TruckSummary } from '../TruckSummary';
import { canCheckInOrOut, MovementButton } from './MovementButton';
import { useVerdictDetail } from './useVerdictDetail';
import { VERDICT_STYLES } from './verdictStyles';

export function GateBookingCard({ booking, now }: { booking: GateBooking; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = useVerdictDetail(booking, now);
  return (
    <Card
      testID="gate-card"
      footer={canCheckInOrOut(booking) && <MovementButton booking={booking} variant="tinted" />}
      onPress={() => navigation.navigate('StaffBooking', { bookingId: booking.id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Badge label={t(`gate.verdicts.${booking.verdict}`)} {...VERDICT_STYLES[booking.verdict]} />
        <AppText variant="caption" color="secondary" className="shrink">
          {detail}
        </AppText>
      </View>
      <TruckSummary booking={booking} />
    </Card>
  );
}
