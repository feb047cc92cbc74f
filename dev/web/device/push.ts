import type { PushPermission, PushService, PushToken, Unsubscribe } from '@/src/device/types';
import { PUSH_EVENTS, STORAGE_KEYS } from '../storageKeys';

function readPermission(storageKey: string): PushPermission | null {
  return localStorage.getItem(storageKey) as PushPermission | null;
}

function storeToken(token: string): PushToken {
  localStorage.setItem(STORAGE_KEYS.pushToken, token);
  return { platform: 'ios', token };
}

/** 64 hexadecimal digits, like an APNs token. */
function generateToken(): string {
  return (crypto.randomUUID() + crypto.randomUUID()).replaceAll('-', '');
}

function addWindowListener(eventName: string, listener: (detail: unknown) => void): Unsubscribe {
  const handleEvent = (event: Event) => listener((event as CustomEvent).detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}

export const push: PushService = {
  getPermission: () =>
    Promise.resolve(readPermission(STORAGE_KEYS.pushPermission) ?? 'undetermined'),

  requestPermission() {
    const permission =
      readPermission(STORAGE_KEYS.pushPermission) ??
      readPermission(STORAGE_KEYS.pushPromptAnswer) ??
      'granted';
    localStorage.setItem(STORAGE_KEYS.pushPermission, permission);
    return Promise.resolve(permission);
  },

  getToken: () =>
    Promise.resolve(storeToken(localStorage.getItem(STORAGE_KEYS.pushToken) ?? generateToken())),

  unregister: () => Promise.resolve(localStorage.removeItem(STORAGE_KEYS.pushToken)),

  addTokenListener: (listener) =>
    addWindowListener(PUSH_EVENTS.token, (token) => listener(storeToken(String(token)))),

  addTapListener(listener) {
    const launchData = localStorage.getItem(STORAGE_KEYS.pushLaunchData);
    localStorage.removeItem(STORAGE_KEYS.pushLaunchData);
    if (launchData) listener(JSON.parse(launchData));
    return addWindowListener(PUSH_EVENTS.tap, listener);
  },

  addReceiveListener: (listener) => addWindowListener(PUSH_EVENTS.receive, listener),
};
