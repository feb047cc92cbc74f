import { shallowEqual } from 'react-redux';
import { BOOKING_TABS, type Booking } from '@/contract/bookings';
import { bookingsApi, useGetBookingQuery } from '@/src/api/bookings';
import { getVisibleData } from '@/src/components/common';
import { useAppSelector } from '@/src/store/hooks';
import type { RootState } from '@/src/store/rootReducer';
import { getTabRequest } from '../tabRequest';

interface BookingCopy {
  booking?: Booking;
  fetchedAt?: number;
}

const TAB_SELECTORS = BOOKING_TABS.map((tab) =>
  bookingsApi.endpoints.listBookings.select(getTabRequest(tab)),
);

function findNewestCopy(copies: BookingCopy[]): BookingCopy {
  const [newestCopy = {}] = copies
    .filter(({ booking }) => booking)
    .sort((a, b) => (b.fetchedAt ?? 0) - (a.fetchedAt ?? 0));
  return newestCopy;
}

function selectListedCopy(state: RootState, bookingId: string): BookingCopy {
  return findNewestCopy(
    TAB_SELECTORS.map((selectTab) => {
      const { data, fulfilledTimeStamp } = selectTab(state);
      const booking = data?.pages.flatMap(({ items }) => items).find(({ id }) => id === bookingId);
      return { booking, fetchedAt: fulfilledTimeStamp };
    }),
  );
}

/**
 * `booking` is the newest copy on the device: from the detail, a dashboard list or the reply to a
 * payment. A list has it when the detail was never opened, and has the space number when the
 * detail predates it.
 */
export function useBooking(bookingId: string) {
  const query = useGetBookingQuery({ params: { id: bookingId } });
  const listedCopy = useAppSelector((state) => selectListedCopy(state, bookingId), shallowEqual);
  const paidCopy = useAppSelector(({ lastOrder }) =>
    lastOrder.booking?.id === bookingId ? lastOrder : undefined,
  );
  const detail = getVisibleData(query);
  const detailCopy = { booking: detail, fetchedAt: query.fulfilledTimeStamp };
  return { ...findNewestCopy([detailCopy, listedCopy, paidCopy ?? {}]), detail, query };
}
