import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { strandedDetailsSchema } from '@/contract/zones';
import type { ApiError } from '@/src/api/errors';
import { AppText, MenuRow, Sheet } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';

/** Opens for each new `bookings_stranded` error, and lists the bookings that block the change. */
export function StrandedSheet({ error }: { error: ApiError | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStay } = useFormat();
  const [dismissedError, setDismissedError] = useState<ApiError>();
  if (error?.code !== 'bookings_stranded') return null;

  const { bookings = [], bookingCount = 0 } =
    strandedDetailsSchema.safeParse(error.details).data ?? {};
  return (
    <Sheet
      title={t('staffZones.stranded.title')}
      isOpen={error !== dismissedError}
      onClose={() => setDismissedError(error)}
    >
      <AppText color="label">
        {bookingCount === 0
          ? t('staffZones.stranded.withoutBookings')
          : t('staffZones.stranded.message', { count: bookingCount })}
      </AppText>
      <View className="-mx-4">
        {bookings.map((booking) => (
          <MenuRow
            key={booking.id}
            label={`${booking.plate} · ${booking.orderNo}`}
            description={formatStay(booking)}
            onPress={() => navigation.navigate('StaffBooking', { bookingId: booking.id })}
          />
        ))}
      </View>
      {bookingCount > bookings.length && (
        <AppText color="secondary">
          {t('staffZones.stranded.more', { count: bookingCount - bookings.length })}
        </AppText>
      )}
    </Sheet>
  );
}
