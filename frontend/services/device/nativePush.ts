import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { PushPermission, PushService, TappedPush } from './types';

/** app.config.ts names this as the default channel. */
const ANDROID_CHANNEL_ID = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function convertPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  // Android can hold the runtime permission while the app's notifications are disabled.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** On iOS, content.data holds only what Expo's push service nests under `body`. */
function convertPush({ content, trigger }: Notifications.NotificationRequest): TappedPush {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { title: content.title, data: apnsPayload ?? content.data ?? {} };
}

/** Android 13 shows the permission prompt only after a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const nativePush: PushService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  async getToken() {
    await createAndroidChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },
  unregister: Notifications.unregisterForNotificationsAsync,
  subscribeToTaps(onTap) {
    function handleTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      onTap(convertPush(notification.request));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
