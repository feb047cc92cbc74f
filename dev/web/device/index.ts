import './device.css';
import type { Device } from '@/src/device/types';
import { STORAGE_KEYS } from '../storageKeys';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMap } from './BrowserMap';
import { push } from './push';
import { showSystemSheet } from './systemSheet';

const LOCATION_TIMEOUT_MS = 5000;

export const browserDevice: Device = {
  Map: BrowserMap,
  DateTimePicker: BrowserDateTimePicker,
  push,

  tokenStore: {
    readToken: () => Promise.resolve(localStorage.getItem(STORAGE_KEYS.token)),
    writeToken: (token) => Promise.resolve(localStorage.setItem(STORAGE_KEYS.token, token)),
    deleteToken: () => Promise.resolve(localStorage.removeItem(STORAGE_KEYS.token)),
  },

  shareText: ({ message }) =>
    showSystemSheet('Share sheet', message, {
      Copy: () => void navigator.clipboard.writeText(message),
    }),

  async getLocation({ shouldPrompt }) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted' && !shouldPrompt) return null;
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
        { timeout: LOCATION_TIMEOUT_MS },
      );
    });
  },

  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },

  openInMaps: ({ name, lat, lon }) =>
    showSystemSheet('Maps app', `${name}\n${lat.toFixed(5)}, ${lon.toFixed(5)}`),

  async openSettings() {
    await showSystemSheet('System settings', `Notifications: ${await push.getPermission()}`, {
      Allow: () => localStorage.setItem(STORAGE_KEYS.pushPermission, 'granted'),
      Deny: () => localStorage.setItem(STORAGE_KEYS.pushPermission, 'denied'),
    });
    // Leaving the system settings returns a phone app to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },

  addNetworkListener(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
