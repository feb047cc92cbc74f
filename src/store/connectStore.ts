import { AppState } from 'react-native';
import { portEndpoints } from '@/contract/port';
import { baseApi } from '@/src/api/baseApi';
import { addApiListener, sendRequest, type ApiEvent } from '@/src/api/client';
import type { Device, Unsubscribe } from '@/src/device/types';
import { connectivityChanged, selectIsOffline, type Connectivity } from './connectivitySlice';
import type { AppStore } from './createStore';
import { clockOffsetMeasured } from './serverClockSlice';
import { endSession, endSessionIfExpired, unregisterPushIfNeeded } from './sessionThunks';

const PROBE_INTERVAL_MS = 4000;

/** Feeds API, network and app-state events into `store`, and probes the server while offline. */
export function connectStore(store: AppStore, device: Device): Unsubscribe {
  const { dispatch } = store;
  const { onFocus, onFocusLost, onOnline } = baseApi.internalActions;
  let isProbing = false;

  async function probeServer() {
    const { hasNetwork, isServerReachable } = store.getState().connectivity;
    if (isProbing || isServerReachable || !hasNetwork) return;
    isProbing = true;
    // The outcome arrives as an API event.
    await Promise.allSettled([sendRequest(portEndpoints.getPort)]);
    isProbing = false;
  }

  function updateConnectivity(change: Partial<Connectivity>) {
    const wasOffline = selectIsOffline(store.getState());
    dispatch(connectivityChanged(change));
    if (wasOffline && !selectIsOffline(store.getState())) {
      dispatch(onOnline());
      void dispatch(unregisterPushIfNeeded());
    }
  }

  function handleApiEvent(event: ApiEvent) {
    if (event.type === 'reachable') {
      if (event.serverTimeMs) dispatch(clockOffsetMeasured(event.serverTimeMs - Date.now()));
      updateConnectivity({ isServerReachable: true });
    } else if (event.type === 'unreachable') {
      updateConnectivity({ isServerReachable: false });
    } else if (event.type === 'unauthenticated') {
      void dispatch(endSession({ isExpired: true }));
    }
  }

  const removeApiListener = addApiListener(handleApiEvent);
  const removeNetworkListener = device.addNetworkListener((hasNetwork) => {
    updateConnectivity({ hasNetwork });
    void probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void dispatch(endSessionIfExpired());
    dispatch(appState === 'active' ? onFocus() : onFocusLost());
  });
  const probeTimer = setInterval(() => void probeServer(), PROBE_INTERVAL_MS);

  return () => {
    removeApiListener();
    removeNetworkListener();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
