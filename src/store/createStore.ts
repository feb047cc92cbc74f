import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { baseApi } from '@/src/api/baseApi';
import type { Device } from '@/src/device/types';
import { retainOfflineEntries } from './offlineCache';
import { rootReducer, type RootState } from './rootReducer';

interface ThunkServices {
  device: Device;
  flushStorage: () => Promise<unknown>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;

/** Resolves once the persisted state has been read into the store. */
export async function createStore(device: Device) {
  const services: ThunkServices = { device, flushStorage: () => persistor.flush() };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainOfflineEntries, baseApi.middleware),
  });

  const persistor = persistStore(store);
  await new Promise<void>((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;

/** Resolves once the current state has been written to the device. */
export function flushStore(): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { flushStorage }) => flushStorage();
}
