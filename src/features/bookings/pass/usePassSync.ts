import { useListBookingsInfiniteQuery } from '@/src/api/bookings';
import { useSession } from '@/src/hooks/useSession';
import { getTabRequest } from '../tabRequest';

/** Keeps active and upcoming bookings on the device, so that their passes open with no signal. */
export function usePassSync(): void {
  const options = { skip: !useSession().isSignedIn };
  useListBookingsInfiniteQuery(getTabRequest('active'), options);
  useListBookingsInfiniteQuery(getTabRequest('upcoming'), options);
}
