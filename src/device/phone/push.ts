import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH_CHANNEL_ID } from '@/contract/push';
import { i18n } from '@/src/i18n';
import type { PushPermission, PushService, PushToken } from '../types';

// Without a handler, a notification that arrives in the foreground is not displayed.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 and later show no permission prompt until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: i18n.t('shell.pushChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Android reports `denied` before the first prompt, so `canAskAgain` decides instead of `status`.
function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

let lastTappedId: string | undefined;

export const push: PushService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async getToken() {
    await createAndroidChannel();
    return toPushToken(await Notifications.getDevicePushTokenAsync());
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  addTokenListener(listener) {
    // Expo Go for Android has no remote notifications, and throws on this subscription.
    if (Platform.OS === 'android' && isRunningInExpoGo()) return () => undefined;
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toPushToken(token)),
    );
    return () => subscription.remove();
  },

  addTapListener(listener) {
    function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can arrive both as the last response and as an event.
      if (request.identifier === lastTappedId) return;
      lastTappedId = request.identifier;
      listener(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  addReceiveListener(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      listener(request.content.data),
    );
    return () => subscription.remove();
  },
};
