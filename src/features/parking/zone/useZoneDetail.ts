import { useGetZoneQuoteQuery, zonesApi } from '@/src/api/zones';
import { useOffer } from '@/src/features/waitlist';
import { usePolling } from '@/src/hooks/usePolling';
import type { StackParams, StayParams } from '@/src/navigation/routes';
import { getAvailability } from '../availability';
import { useParkingSearch } from '../useParkingSearch';

export type ZoneDetail = ReturnType<typeof useZoneDetail>;

/** Quotes the stay of an open waitlist offer, and otherwise that of the current search. */
export function useZoneDetail(params: StackParams['ZoneDetail']) {
  const search = useParkingSearch();
  const offer = useOffer(params.waitlistEntryId);
  const heldEntry = offer.status === 'open' ? offer.entry : undefined;
  const stay: StayParams = heldEntry ? { start: heldEntry.start, end: heldEntry.end } : search.stay;
  const truck = {
    equipment: heldEntry?.equipment ?? params.equipment ?? search.truck.equipment,
    power: heldEntry?.power ?? params.power ?? search.truck.power,
    ...(params.plate && { plate: params.plate }),
  };

  const query = useGetZoneQuoteQuery({ params: { id: params.zoneId }, query: stay });
  usePolling(query);
  // The search result stands in for the quote on a slow connection and offline.
  const searchResult = zonesApi.endpoints.searchZones.useQueryState(
    heldEntry ? { query: { ...stay, ...search.truck } } : search.request,
  );
  const quotedZone =
    query.currentData ?? searchResult.currentData?.items.find(({ id }) => id === params.zoneId);
  // The previous stay's response keeps the zone's description on screen while a new quote loads.
  const zone = quotedZone ?? query.data;

  return {
    search,
    offer,
    heldEntry,
    stay,
    truck,
    zoneQuery: { ...query, currentData: zone },
    fetchedAt: query.fulfilledTimeStamp ?? searchResult.fulfilledTimeStamp,
    quotedZone,
    // The offer itself holds the space, so its quote counts none as free.
    availability: heldEntry
      ? ('free' as const)
      : quotedZone && getAvailability(quotedZone, stay.start, search.now),
  };
}
