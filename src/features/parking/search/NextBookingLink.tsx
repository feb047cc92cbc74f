import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Booking, BookingTab } from '@/contract/bookings';
import { useListBookingsInfiniteQuery } from '@/src/api/bookings';
import { AppText, Icon } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { usePolling } from '@/src/hooks/usePolling';

function useFirstBooking(tab: BookingTab): Booking | undefined {
  const query = useListBookingsInfiniteQuery({ query: { tab, limit: 1 } });
  usePolling(query);
  return query.currentData?.pages[0]?.items[0];
}

/** Opens the signed-in user's active booking, or else the next one. */
export function NextBookingLink({ now }: { now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRecentInstant } = useFormat();
  const activeBooking = useFirstBooking('active');
  const upcomingBooking = useFirstBooking('upcoming');
  const booking = activeBooking ?? upcomingBooking;
  if (!booking) return null;

  const { id, zoneName, spaceNo, start, end } = booking;
  return (
    <Pressable
      role="button"
      className="min-h-touch flex-row items-center gap-2.5 rounded-control bg-primary-tint px-3 py-1.5 active:opacity-70"
      onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
    >
      <Icon name="ticket-outline" color="primary" />
      <View className="flex-1">
        <AppText variant="captionStrong" color="primary">
          {activeBooking
            ? t('parking.booking.active', { time: formatRecentInstant(end, now) })
            : t('parking.booking.next', { time: formatRecentInstant(start, now) })}
        </AppText>
        <AppText variant="caption" color="label" numberOfLines={1}>
          {spaceNo ? t('parking.booking.space', { spaceNo, zoneName }) : zoneName}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Pressable>
  );
}
