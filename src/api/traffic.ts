import { trafficEndpoints } from '@/contract/traffic';
import { baseApi } from './baseApi';
import { defineQuery } from './definitions';

export const { useGetTrafficQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({ getTraffic: defineQuery(build, trafficEndpoints.getTraffic) }),
});
