import { accountEndpoints } from '@/contract/account';
import { baseApi } from './baseApi';
import { defineQuery } from './definitions';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getProfile: defineQuery(build, accountEndpoints.getProfile, ['Me']),
    getDeletionBlockers: defineQuery(
      build,
      accountEndpoints.getDeletionBlockers,
      ['Bookings', 'Payments', 'Staff'],
      { isTransient: true },
    ),
  }),
});

export const { useGetProfileQuery, useGetDeletionBlockersQuery } = accountApi;
