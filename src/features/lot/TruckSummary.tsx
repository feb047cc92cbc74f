import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffBooking } from '@/contract/lot';
import { AppText } from '@/src/components/common';
import { useBookingText } from '@/src/features/bookings';
import { useFormat } from '@/src/hooks/useFormat';

interface TruckSummaryProps {
  booking: StaffBooking;
  isLarge?: boolean;
}

/** The truck, its space, its times and its driver. */
export function TruckSummary({ booking, isLarge = false }: TruckSummaryProps) {
  const { t } = useTranslation();
  const { formatStay } = useFormat();
  const { describeEquipment } = useBookingText();
  const { plate, spaceNo, zoneName, driverName, user } = booking;
  const variant = isLarge ? 'figure' : 'heading';
  const details = [describeEquipment(booking), driverName ?? user.name, user.company];
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant={variant}>{plate}</AppText>
        {spaceNo !== null && (
          <AppText color="secondary">
            {t('bookings.pass.space')}{' '}
            <AppText variant={variant} color="primary">
              {spaceNo}
            </AppText>
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong">{zoneName}</AppText>
      <AppText color="label">{formatStay(booking)}</AppText>
      <AppText variant="caption" color="secondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
