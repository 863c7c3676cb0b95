import type { PushPermission, PushService } from '@/services/device/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'dev:pushToken';
/** Store `denied` under this key to see the blocked state. */
const PERMISSION_KEY = 'dev:pushPermission';

async function getPermission(): Promise<PushPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

/** Expo Go and browsers have no device token. The server lists its pushes at /dev/messages. */
export const fakePush: PushService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'denied') return 'denied';
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  async getToken() {
    const token =
      (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${Math.random().toString(36).slice(2)}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  unregister: () => AsyncStorage.removeItem(TOKEN_KEY),
  subscribeToTaps: () => () => {},
};
