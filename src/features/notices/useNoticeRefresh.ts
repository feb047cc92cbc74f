import { useEffect, useRef } from 'react';
import { invalidateTags } from '@/src/api/baseApi';
import { BOOKING_CHANGE_TAGS } from '@/src/api/bookings';
import { useGetInboxSummaryQuery } from '@/src/api/notices';
import { useDevice } from '@/src/device/DeviceContext';
import { useSession } from '@/src/hooks/useSession';
import { useAppDispatch } from '@/src/store/hooks';

const POLL_INTERVAL_MS = 20_000;

/** Refetches what a notice can affect when one arrives, by push or by polling. */
export function useNoticeRefresh(): void {
  const dispatch = useAppDispatch();
  const { push } = useDevice();
  const { isSignedIn } = useSession();
  const { currentData: summary } = useGetInboxSummaryQuery(undefined, {
    skip: !isSignedIn,
    pollingInterval: POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const latestId = summary?.latestNoticeId;
  const previousIdRef = useRef(latestId);

  useEffect(() => {
    const previousId = previousIdRef.current;
    previousIdRef.current = latestId;
    // Undefined means not loaded, and null an empty inbox.
    if (latestId && previousId !== undefined && latestId !== previousId) {
      dispatch(invalidateTags(BOOKING_CHANGE_TAGS));
    }
  }, [dispatch, latestId]);

  useEffect(
    () => push.addReceiveListener(() => dispatch(invalidateTags(BOOKING_CHANGE_TAGS))),
    [dispatch, push],
  );
}
