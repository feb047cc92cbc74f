import { zoneEndpoints } from '@/contract/zones';
import { baseApi } from './baseApi';
import { defineMutation, defineQuery } from './definitions';

export const zonesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchZones: defineQuery(build, zoneEndpoints.searchZones, ['Zones']),
    getZone: defineQuery(build, zoneEndpoints.getZone, ['Zones']),
    getZoneQuote: defineQuery(build, zoneEndpoints.getZoneQuote, ['Zones'], { isTransient: true }),
    listAllZones: defineQuery(build, zoneEndpoints.listAllZones, ['Zones']),
    getZoneOccupancy: defineQuery(build, zoneEndpoints.getZoneOccupancy, ['Zones']),
    listClosures: defineQuery(build, zoneEndpoints.listClosures, ['Closures']),
    createZone: defineMutation(build, zoneEndpoints.createZone, ['Zones']),
    updateZone: defineMutation(build, zoneEndpoints.updateZone, ['Zones']),
    createClosure: defineMutation(build, zoneEndpoints.createClosure, ['Closures', 'Zones']),
    liftClosure: defineMutation(build, zoneEndpoints.liftClosure, ['Closures', 'Zones']),
  }),
});

export const {
  useSearchZonesQuery,
  useGetZoneQuery,
  useGetZoneQuoteQuery,
  useListAllZonesQuery,
  useGetZoneOccupancyQuery,
  useListClosuresQuery,
  useCreateZoneMutation,
  useUpdateZoneMutation,
  useCreateClosureMutation,
  useLiftClosureMutation,
} = zonesApi;
