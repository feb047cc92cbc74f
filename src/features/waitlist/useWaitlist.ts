import { MINUTE_MS } from '@/contract/rules/portTime';
import { useListWaitlistQuery } from '@/src/api/waitlist';
import { usePolling } from '@/src/hooks/usePolling';
import { useServerNow } from '@/src/hooks/useServerNow';
import { isOpenEntry } from './entryStatus';

// Without push permission, polling is how an offer reaches the screen.
const POLL_INTERVAL_MS = 30_000;
const COUNTDOWN_INTERVAL_MS = 1000;

/** The user's entries. `now` advances every second while one of them has an offer. */
export function useWaitlist({ skip = false } = {}) {
  const query = useListWaitlistQuery(undefined, { skip });
  usePolling(query, POLL_INTERVAL_MS);
  const entries = query.currentData?.items ?? [];
  const hasOffer = entries.some(({ status }) => status === 'offered');
  const now = useServerNow(hasOffer ? COUNTDOWN_INTERVAL_MS : MINUTE_MS);
  return { query, now, entries, openEntries: entries.filter((entry) => isOpenEntry(entry, now)) };
}
