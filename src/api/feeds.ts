import { feedEndpoints } from '@/contract/feeds';
import { baseApi } from './baseApi';
import { defineQuery } from './definitions';

export const { useListFeedHealthQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFeedHealth: defineQuery(build, feedEndpoints.listFeedHealth, ['Feeds']),
  }),
});
