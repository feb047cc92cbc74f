import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/src/device/DeviceContext';
import type { PushPermission, PushService } from '@/src/device/types';

function createPermissionStore(push: PushService) {
  const listeners = new Set<() => void>();
  let permission: PushPermission | undefined;

  function setPermission(value: PushPermission): PushPermission {
    permission = value;
    listeners.forEach((listener) => listener());
    return value;
  }

  return {
    getPermission: () => permission,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    requestPermission: async () => setPermission(await push.requestPermission()),
    refreshPermission: async () => {
      const value = await push.getPermission();
      // After one refusal Android allows another prompt, and so reads as undetermined again.
      if (value !== 'undetermined' || permission !== 'denied') setPermission(value);
    },
  };
}

const permissionStores = new WeakMap<PushService, ReturnType<typeof createPermissionStore>>();

function getPermissionStore(push: PushService) {
  const store = permissionStores.get(push) ?? createPermissionStore(push);
  permissionStores.set(push, store);
  return store;
}

/**
 * `permission` is undefined until it is read, and follows changes made in the phone's settings.
 * Granting it registers the device, so a caller only needs `requestPermission`.
 */
export function usePushPermission() {
  const { push, openSettings } = useDevice();
  const { subscribe, getPermission, requestPermission, refreshPermission } =
    getPermissionStore(push);
  const permission = useSyncExternalStore(subscribe, getPermission);

  useEffect(() => {
    void refreshPermission();
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  return { permission, requestPermission, openSettings };
}
