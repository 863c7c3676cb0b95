/** Keeps the server's copy of this phone's push token current. */

import { setPushToken } from '@/services/api/generated';
import { getDeviceServices } from '@/services/device/deviceServices';
import type { PushPermission } from '@/services/device/types';
import { setPushOptIn } from '@/stores/pushStore';

/** Shows the system prompt where it can, and resolves to the resulting permission. */
export async function enablePush(accountId: string): Promise<PushPermission> {
  const { push } = getDeviceServices();
  const permission = await push.requestPermission();
  if (permission === 'granted') await setPushToken({ body: { push_token: await push.getToken() } });
  setPushOptIn(accountId, permission === 'granted');
  return permission;
}

export async function disablePush(accountId: string): Promise<void> {
  await setPushToken({ body: { push_token: null } });
  setPushOptIn(accountId, false);
}

/**
 * Returns a function that sends the device's token when it differs from the last one sent.
 * Without the permission it sends null, so that a parent's messages go by SMS.
 */
export function createTokenSynchronizer(signal: AbortSignal): () => Promise<void> {
  let sentToken: string | null | undefined;
  return async () => {
    const { push } = getDeviceServices();
    const token = (await push.getPermission()) === 'granted' ? await push.getToken() : null;
    if (token === sentToken || signal.aborted) return;
    await setPushToken({ body: { push_token: token } });
    sentToken = token;
  };
}
