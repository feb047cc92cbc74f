import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query/react';
import { baseApi } from '@/src/api/baseApi';
import { isPrivateCacheKey, isTransientCacheKey } from '@/src/api/cacheScope';
import type { sessionSlice } from './sessionSlice';

export const MAX_ENTRIES_PER_ENDPOINT = 16;

// AsyncStorage on Android cannot read a value above 2 MB, and serialization escapes each quote.
export const MAX_CACHE_CHARACTERS = 1_000_000;

type ApiState = ReturnType<typeof baseApi.reducer>;
export type Queries = ApiState['queries'];
type QueryEntry = NonNullable<Queries[string]>;

function isPagedData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Drops the state of a running or failed request, and every page after the first. */
function toSettledEntry(entry: QueryEntry): QueryEntry {
  const data = isPagedData(entry.data)
    ? { pages: entry.data.pages.slice(0, 1), pageParams: entry.data.pageParams.slice(0, 1) }
    : entry.data;
  const settledFields = { status: QueryStatus.fulfilled, error: undefined, direction: undefined };
  return { ...entry, ...settledFields, data } as QueryEntry;
}

/** Lists the entries kept for offline use: each endpoint's newest, then its second newest, and so on. */
function listOfflineEntries(queries: Queries) {
  const countByEndpoint = new Map<string | undefined, number>();
  return Object.entries(queries)
    .flatMap(([cacheKey, entry]) =>
      entry?.data === undefined || isTransientCacheKey(cacheKey) ? [] : [{ cacheKey, entry }],
    )
    .sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0))
    .map(({ cacheKey, entry }) => {
      const rank = countByEndpoint.get(entry.endpointName) ?? 0;
      countByEndpoint.set(entry.endpointName, rank + 1);
      return { cacheKey, entry, rank };
    })
    .filter(({ rank }) => rank < MAX_ENTRIES_PER_ENDPOINT)
    .sort((a, b) => a.rank - b.rank);
}

/** The part of `queries` that is written to the device. */
export function toPersistedQueries(queries: Queries): Queries {
  const persistedQueries: Queries = {};
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const { cacheKey, entry } of listOfflineEntries(queries)) {
    const settledEntry = toSettledEntry(entry);
    const characterCount = JSON.stringify(settledEntry).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    persistedQueries[cacheKey] = settledEntry;
  }
  return persistedQueries;
}

interface CacheOwnerState {
  api: ApiState;
  session: ReturnType<typeof sessionSlice.reducer>;
}

function isRetained({ api, session }: CacheOwnerState, cacheKey: string): boolean {
  if (isPrivateCacheKey(cacheKey) && !session.user) return false;
  return listOfflineEntries(api.queries).some((entry) => entry.cacheKey === cacheKey);
}

/**
 * RTK Query evicts unsubscribed entries on focus, reconnect and invalidation, whatever their
 * `keepUnusedDataFor`, so a booking's pass could vanish just before the signal drops. This keeps
 * the offline entries. Each is refetched when a screen next subscribes to it.
 */
export const retainOfflineEntries: Middleware<object, CacheOwnerState> =
  (store) => (next) => (action) => {
    const isBlocked =
      baseApi.internalActions.removeQueryResult.match(action) &&
      isRetained(store.getState(), action.payload.queryCacheKey);
    return isBlocked ? action : next(action);
  };
