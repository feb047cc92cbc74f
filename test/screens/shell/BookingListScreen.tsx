import { useListBookingsInfiniteQuery } from '@/src/api/bookings';
import { AppText, Button, EmptyState, QueryList, Screen } from '@/src/components/common';
import { useSession } from '@/src/hooks/useSession';

/** A minimal screen over a private, paged query. */
export function BookingListScreen() {
  const query = useListBookingsInfiniteQuery();
  const { endSession } = useSession();
  return (
    <Screen
      title="Subject"
      fetchedAt={query.fulfilledTimeStamp}
      footer={<Button label="End session" onPress={endSession} />}
    >
      <QueryList
        query={query}
        getKey={(booking) => booking.id}
        renderItem={(booking) => <AppText>{booking.orderNo}</AppText>}
        empty={<EmptyState icon="calendar-outline" title="Nothing here" />}
      />
    </Screen>
  );
}
