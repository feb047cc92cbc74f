import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import type { Endpoint } from '@/contract/endpoint';
import type { RequestParts } from './client';

// A cache key carries its entry's scope, so the scope is known for a restored or pending entry too.
const PRIVATE_PREFIX = 'private:';
const TRANSIENT_SUFFIX = ':transient';

type SerializeQueryArgs = typeof defaultSerializeQueryArgs;

export interface CacheArgs {
  /** Identifies the cache entry in place of the request, so that several requests can share it. */
  cacheArgs?: object;
}

export function createCacheKeySerializer(
  endpoint: Endpoint,
  isTransient: boolean,
): SerializeQueryArgs {
  return (args) => {
    const request = args.queryArgs as (RequestParts & CacheArgs) | undefined;
    // Typing creates many search results, which would evict the unfiltered lists.
    const suffix = isTransient || request?.query?.search ? TRANSIENT_SUFFIX : '';
    const prefix = endpoint.access === 'guest' ? '' : PRIVATE_PREFIX;
    const queryArgs = request?.cacheArgs ?? request;
    return prefix + defaultSerializeQueryArgs({ ...args, queryArgs }) + suffix;
  };
}

/** The entry belongs to the signed-in user and is removed when the session ends. */
export function isPrivateCacheKey(cacheKey: string): boolean {
  return cacheKey.startsWith(PRIVATE_PREFIX);
}

/** The entry is not kept for offline use. */
export function isTransientCacheKey(cacheKey: string): boolean {
  return cacheKey.endsWith(TRANSIENT_SUFFIX);
}
