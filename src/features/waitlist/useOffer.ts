import { useState } from 'react';
import type { WaitlistEntry } from '@/contract/waitlist';
import { useSession } from '@/src/hooks/useSession';
import { getEntryStatus } from './entryStatus';
import { useWaitlist } from './useWaitlist';

export type Offer =
  | { status: 'none' | 'ended' }
  | { status: 'unknown'; query: ReturnType<typeof useWaitlist>['query'] }
  | { status: 'open'; entry: WaitlistEntry; now: Date }
  | { status: 'claimed'; bookingId: string };

/** The state of the offer made to the entry `entryId`. It is `none` without an id or a session. */
export function useOffer(entryId: string | undefined): Offer {
  const { isSignedIn } = useSession();
  const skip = !entryId || !isSignedIn;
  const { query, entries, now } = useWaitlist({ skip });
  const [mountedAtMs] = useState(() => Date.now());
  if (skip) return { status: 'none' };

  const entry = entries.find(({ id }) => id === entryId);
  if (!entry || entry.status === 'waiting') {
    // The cached list can be older than the notice that announced the offer.
    const isCurrent = (query.fulfilledTimeStamp ?? 0) >= mountedAtMs;
    return isCurrent ? { status: 'ended' } : { status: 'unknown', query };
  }
  if (entry.status === 'claimed' && entry.bookingId) {
    return { status: 'claimed', bookingId: entry.bookingId };
  }
  return getEntryStatus(entry, now) === 'offered'
    ? { status: 'open', entry, now }
    : { status: 'ended' };
}
