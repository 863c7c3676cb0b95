import type { PushService } from '@/services/device/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'dev:pushToken';

async function getToken(): Promise<string> {
  const token =
    (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Expo Go and browsers have no device token. The server lists its pushes at /dev/messages. */
export const fakePush: PushService = {
  getPermission: async () => ((await AsyncStorage.getItem(TOKEN_KEY)) ? 'granted' : 'undetermined'),
  async requestPermission() {
    await getToken();
    return 'granted';
  },
  getToken,
  subscribeToTaps: () => () => {},
};
