import './nativeModuleMocks';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '@/src/device/phone/push';

jest.mock('expo-notifications');

test('a tap that launched the app is reported once', () => {
  const response = { notification: { request: { identifier: '1', content: { data: { id: 7 } } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response);
  const listener = jest.fn();

  push.addTapListener(listener);
  const [emitResponse] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
    .lastCall;
  emitResponse(response);

  expect(listener.mock.calls).toEqual([[{ id: 7 }]]);
});

test('Android gets its channel before the permission prompt', async () => {
  const calls = [];
  jest
    .mocked(Notifications.setNotificationChannelAsync)
    .mockImplementation(async () => calls.push('channel'));
  jest.mocked(Notifications.requestPermissionsAsync).mockImplementation(async () => {
    calls.push('prompt');
    return { granted: true };
  });

  await push.requestPermission();

  expect(calls).toEqual(Platform.OS === 'android' ? ['channel', 'prompt'] : ['prompt']);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expected) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status);
  expect(await push.getPermission()).toBe(expected);
});
