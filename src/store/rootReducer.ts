import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, createTransform, persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { baseApi } from '@/src/api/baseApi';
import { connectivitySlice } from './connectivitySlice';
import { lastOrderSlice } from './lastOrderSlice';
import { toPersistedQueries, type Queries } from './offlineCache';
import { parkingSearchSlice } from './parkingSearchSlice';
import { paymentAttemptsSlice } from './paymentAttemptsSlice';
import { serverClockSlice } from './serverClockSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

/** Increment when a response shape changes. A cache of another version is discarded. */
const CACHE_VERSION = 1;

/** Increment, and add a migration, when a persisted slice changes shape. */
const STATE_VERSION = 1;

// With the default timeout, a slow read is treated as empty storage and then overwritten.
const STORAGE_OPTIONS = { storage: AsyncStorage, keyPrefix: 'drayside.', timeout: 0 };

const apiReducer = persistReducer(
  {
    ...STORAGE_OPTIONS,
    key: 'cache',
    version: CACHE_VERSION,
    whitelist: ['queries'],
    transforms: [
      createTransform<Queries, Queries>(toPersistedQueries, null, { whitelist: ['queries'] }),
    ],
    migrate: (state) =>
      Promise.resolve(state?._persist.version === CACHE_VERSION ? state : undefined),
  },
  baseApi.reducer,
);

const combinedReducer = combineReducers({
  api: apiReducer,
  connectivity: connectivitySlice.reducer,
  lastOrder: lastOrderSlice.reducer,
  parkingSearch: parkingSearchSlice.reducer,
  paymentAttempts: paymentAttemptsSlice.reducer,
  serverClock: serverClockSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
});

export const rootReducer = persistReducer<ReturnType<typeof combinedReducer>>(
  {
    ...STORAGE_OPTIONS,
    key: 'state',
    version: STATE_VERSION,
    blacklist: ['api', 'connectivity'],
    stateReconciler: autoMergeLevel2,
    migrate: createMigrate({}),
  },
  combinedReducer,
);

export type RootState = ReturnType<typeof rootReducer>;
