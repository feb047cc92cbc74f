import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCents } from '@/contract/rules/format';
import { useListOwedBookingsInfiniteQuery } from '@/src/api/lot';
import {
  AppText,
  Card,
  EmptyState,
  PortTimeNote,
  QueryList,
  Screen,
} from '@/src/components/common';
import { BookingStatusBadge } from '@/src/features/bookings';
import type { ScreenProps } from '@/src/navigation/routes';
import { TruckSummary } from '../TruckSummary';

function OwedTotal({ totalCents }: { totalCents: number }) {
  const { t } = useTranslation();
  return (
    <View testID="owed-total" className="gap-0.5 rounded-card bg-muted p-4">
      <AppText variant="label" color="label">
        {t('lot.owed.total')}
      </AppText>
      <AppText variant="figure">{formatCents(totalCents)}</AppText>
      <AppText variant="caption" color="secondary">
        {t('lot.owed.note')}
      </AppText>
    </View>
  );
}

export function OwedBookingsScreen({ navigation }: ScreenProps<'OwedBookings'>) {
  const { t } = useTranslation();
  const query = useListOwedBookingsInfiniteQuery({ query: {} });
  const totalCents = query.currentData?.pages[0]?.totalOwedCents ?? 0;

  return (
    <Screen title={t('lot.owed.title')} fetchedAt={query.fulfilledTimeStamp}>
      <QueryList
        query={query}
        header={totalCents > 0 && <OwedTotal totalCents={totalCents} />}
        getKey={({ id }) => id}
        renderItem={(booking) => (
          <Card onPress={() => navigation.navigate('StaffBooking', { bookingId: booking.id })}>
            <View className="flex-row items-center justify-between gap-2">
              <BookingStatusBadge status={booking.status} />
              <AppText variant="heading" color="danger">
                {formatCents(booking.owedCents)}
              </AppText>
            </View>
            <TruckSummary booking={booking} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('lot.owed.emptyTitle')}
            description={t('lot.owed.emptyDescription')}
          />
        }
        footer={<PortTimeNote />}
      />
    </Screen>
  );
}
