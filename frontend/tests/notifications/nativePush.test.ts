import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePush } from '@/services/device/nativePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'device-token' }),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const PUSH = { title: 'Collège Baobab', data: { kind: 'alert' } };
const TAP_RESPONSE = { notification: { request: { content: PUSH } } };

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: true, canAskAgain: true, status: 'denied' }, 'denied'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativePush.getPermission()).toBe(expected);
});

it('creates the channel with the permission request, on Android only', async () => {
  await nativePush.requestPermission();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['alerts'] : []);
});

it('returns the native device token', async () => {
  expect(await nativePush.getToken()).toBe('device-token');
});

it('reports and clears the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const onTap = jest.fn();

  nativePush.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([[PUSH]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const onTap = jest.fn();
  nativePush.subscribeToTaps(onTap);

  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(onTap.mock.calls).toEqual([[PUSH]]);
});
