import { useEffect } from 'react';
import { AppState } from 'react-native';
import { noticeEndpoints } from '@/contract/notices';
import { callEndpoint } from '@/src/api/client';
import { useDevice } from '@/src/device/DeviceContext';
import type { PushService, PushToken, Unsubscribe } from '@/src/device/types';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useAppSelector } from '@/src/store/hooks';
import { usePushPermission } from './usePushPermission';

/** A failed registration is repeated on the next return to the foreground or the network. */
function startTokenSync(push: PushService): Unsubscribe {
  let isActive = true;
  let sentToken: string | undefined;

  function clearSentToken() {
    sentToken = undefined;
  }

  function sendToken(device: PushToken) {
    // `getToken` also reports its result to the token listener.
    if (!isActive || device.token === sentToken) return;
    sentToken = device.token;
    callEndpoint(noticeEndpoints.registerPushDevice, { body: device }).catch(clearSentToken);
  }

  function syncToken() {
    clearSentToken();
    push.getToken().then(sendToken, clearSentToken);
  }

  const removeTokenListener = push.addTokenListener(sendToken);
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') syncToken();
  });
  syncToken();

  return () => {
    isActive = false;
    removeTokenListener();
    subscription.remove();
  };
}

/** Keeps the session's device token on the server current. `endSession` unregisters the device. */
export function usePushTokenSync(): void {
  const { push } = useDevice();
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();
  // A new object for each session token, so that a new session of the same user registers too.
  const tokenLifetime = useAppSelector((state) => state.session.tokenLifetime);

  useEffect(() => {
    if (!tokenLifetime || permission !== 'granted' || isOffline) return undefined;
    return startTokenSync(push);
  }, [push, tokenLifetime, permission, isOffline]);
}
