/** Keeps the server's copy of this phone's push token current. */

import { Platform } from 'react-native';

import { setPushToken } from '@/services/api/generated';
import { getDeviceServices } from '@/services/device/deviceServices';
import type { PushPermission } from '@/services/device/types';
import { setPushOptIn, usePushStore } from '@/stores/pushStore';

async function getDeviceToken(): Promise<string> {
  const token = await getDeviceServices().push.getToken();
  usePushStore.setState({ hasDeviceToken: true });
  return token;
}

async function sendToken(token: string | null): Promise<void> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  await setPushToken({ body: { push_token: token, platform } });
  usePushStore.setState({ sentToken: token });
}

/** Shows the system prompt where it can, and resolves to the resulting permission. */
export async function enablePush(accountId: string): Promise<PushPermission> {
  const permission = await getDeviceServices().push.requestPermission();
  if (permission === 'granted') await sendToken(await getDeviceToken());
  setPushOptIn(accountId, permission === 'granted');
  return permission;
}

export async function disablePush(accountId: string): Promise<void> {
  await sendToken(null);
  setPushOptIn(accountId, false);
}

/** Without the permission it sends null, so that a parent's messages go by SMS. */
export async function syncPushToken(signal: AbortSignal): Promise<void> {
  const permission = await getDeviceServices().push.getPermission();
  const token = permission === 'granted' ? await getDeviceToken() : null;
  if (token !== usePushStore.getState().sentToken && !signal.aborted) await sendToken(token);
}

export async function invalidateDeviceToken(): Promise<void> {
  usePushStore.setState({ sentToken: undefined });
  await getDeviceServices().push.unregister();
  usePushStore.setState({ hasDeviceToken: false });
}
