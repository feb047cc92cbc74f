import type { EndpointBuilder } from '@reduxjs/toolkit/query/react';
import type { Endpoint, EndpointResponse } from '@/contract/endpoint';
import type { Page } from '@/contract/primitives';
import type { ApiBaseQuery, CacheTag } from './baseApi';
import { createCacheKeySerializer, type CacheArgs } from './cacheScope';
import type { ApiRequest, RequestOptions, RequestParts } from './client';

type Builder = EndpointBuilder<ApiBaseQuery, CacheTag, 'api'>;

interface QueryOptions {
  /** For answers that mislead when old, such as a quote: dropped on unmount, never persisted. */
  isTransient?: boolean;
}

function getCacheOptions(endpoint: Endpoint, tags: CacheTag[], { isTransient = false }) {
  return {
    providesTags: tags,
    serializeQueryArgs: createCacheKeySerializer(endpoint, isTransient),
  };
}

export function defineQuery<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  providedTags: CacheTag[] = [],
  options: QueryOptions = {},
) {
  return build.query<EndpointResponse<E>, ApiRequest<E> | (ApiRequest<E> & CacheArgs)>({
    query: (request) => ({ endpoint, request: request as RequestParts | undefined }),
    ...getCacheOptions(endpoint, providedTags, options),
  });
}

/** For an endpoint that takes `cursor` and returns `{ items, nextCursor }`. */
export function definePagedQuery<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  providedTags: CacheTag[] = [],
  options: QueryOptions = {},
) {
  return build.infiniteQuery<EndpointResponse<E>, ApiRequest<E>, string>({
    query: ({ queryArg, pageParam }) => {
      const request = queryArg as RequestParts | undefined;
      const query = { ...request?.query, cursor: pageParam || undefined };
      return { endpoint, request: { ...request, query } };
    },
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (lastPage) => (lastPage as Page<unknown>).nextCursor,
    },
    ...getCacheOptions(endpoint, providedTags, options),
  });
}

/** The request enters a Redux action, so one that holds a secret needs `callEndpoint` instead. */
export function defineMutation<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  invalidatedTags: CacheTag[] = [],
  options: RequestOptions = {},
) {
  return build.mutation<EndpointResponse<E>, ApiRequest<E>>({
    query: (request) => ({ endpoint, request: request as RequestParts | undefined, ...options }),
    invalidatesTags: invalidatedTags,
  });
}
