import { vesselEndpoints } from '@/contract/vessels';
import { baseApi } from './baseApi';
import { defineQuery } from './definitions';

export const { useListVesselsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({ listVessels: defineQuery(build, vesselEndpoints.listVessels) }),
});
