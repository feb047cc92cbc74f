import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { Booking, BookingStatus, BookingTab } from '@/contract/bookings';

type ResetState = Parameters<typeof CommonActions.reset>[0];

const STATUS_TABS: Record<BookingStatus, BookingTab> = {
  active: 'active',
  confirmed: 'upcoming',
  completed: 'past',
  cancelled: 'past',
  pending_approval: 'requests',
  rejected: 'requests',
  expired: 'requests',
};

/** The action that opens `booking` above its list, so that Back cannot return to the checkout. */
export function createOpenBookingAction({ id, status }: Booking) {
  return (state: NavigationState) => {
    const routes = [
      ...state.routes.filter(({ name }) => name === 'Tabs'),
      { name: 'Bookings', params: { tab: STATUS_TABS[status] } },
      { name: 'BookingDetail', params: { bookingId: id } },
    ];
    return CommonActions.reset({ routes, index: routes.length - 1 } as ResetState);
  };
}
