import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Endpoint } from '@/contract/endpoint';
import { sendRequest, type RequestOptions, type RequestParts } from './client';
import { toApiError, type ApiError } from './errors';

const CACHE_TAGS = [
  'Approvals',
  'Bookings',
  'Cameras',
  'Closures',
  'Feeds',
  'Fleet',
  'Gate',
  'Me',
  'Notices',
  'PaymentMethods',
  'Payments',
  'Staff',
  'Terminals',
  'Waitlist',
  'Zones',
] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];

interface BaseQueryArgs extends RequestOptions {
  endpoint: Endpoint;
  request: RequestParts | undefined;
}

export type ApiBaseQuery = BaseQueryFn<BaseQueryArgs, unknown, ApiError>;

const baseQuery: ApiBaseQuery = async ({ endpoint, request, ...options }) => {
  try {
    return { data: await sendRequest(endpoint, request, options) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each resource file adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: CACHE_TAGS,
  // Cached data is painted first and always revalidated.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // `retainOfflineEntries` exempts the entries that are kept for offline use.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** The action that refetches the queries with these tags, for use after `callEndpoint`. */
export const { invalidateTags } = baseApi.util;
