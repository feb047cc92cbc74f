import { portEndpoints } from '@/contract/port';
import { baseApi } from './baseApi';
import { defineQuery } from './definitions';

export const portApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPort: defineQuery(build, portEndpoints.getPort),
  }),
});

export const { useGetPortQuery } = portApi;
