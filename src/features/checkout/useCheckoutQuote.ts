import { getBookingCutoff } from '@/contract/rules/stay';
import type { ZoneQuote } from '@/contract/zones';
import { useGetZoneQuoteQuery } from '@/src/api/zones';
import { getVisibleData } from '@/src/components/common';
import { getAvailability, type Availability } from '@/src/features/parking';
import { useOffer } from '@/src/features/waitlist';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import type { StackParams, StayParams } from '@/src/navigation/routes';

/** `startPassed`: the hour in which the stay starts ended while the screen was open. */
type CheckoutAvailability = Availability | 'startPassed';

export function useCheckoutQuote(params: StackParams['Checkout'], truckCount: number) {
  const { zoneId, start, end, freq, until, skipDates, waitlistEntryId } = params;
  const { timeZone } = usePort();
  const now = useServerNow();
  const offer = useOffer(waitlistEntryId);
  const stay: StayParams = { start, end, freq, until };
  const query = useGetZoneQuoteQuery({
    params: { id: zoneId },
    query: { ...stay, skipDates, truckCount },
  });
  const current = getVisibleData(query);
  // After an offer has ended, its stay is booked like any other if a space is free.
  const isClaim = offer.status === 'open' || offer.status === 'unknown';

  function getCheckoutAvailability(zone: ZoneQuote): CheckoutAvailability {
    // The offer itself holds the space, and stays claimable past the hour of its start.
    if (isClaim) return 'free';
    if (getBookingCutoff(new Date(start), timeZone) <= now) return 'startPassed';
    return getAvailability(zone, zone.occurrences[0]?.start ?? start, now, truckCount);
  }

  return {
    now,
    stay,
    offer,
    isClaim,
    truckCount,
    /** Keeps the previous response while a new quote loads, so that the form stays mounted. */
    zoneQuery: { ...query, currentData: query.data },
    /** The quote for exactly this stay and `truckCount`. */
    current,
    availability: current && getCheckoutAvailability(current),
  };
}
