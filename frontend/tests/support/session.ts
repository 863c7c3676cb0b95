import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDeviceServices } from '@/services/device/deviceServices';
import { getOpenSession } from '@/services/offline/offlineStore';
import { restoreSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from './accounts';

/** Opens the account's session from storage, as a start of the app does. */
export async function openStoredSession(
  account = buildAccount('teacher'),
  token = `token-${account.id}`,
) {
  useSessionStore.setState({ account });
  await getDeviceServices().tokenStorage.writeToken(token);
  await restoreSession();
  return getOpenSession();
}

export async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** A record's write is attempted twice. */
export function failStorageWrites(writeCount) {
  for (let index = 0; index < writeCount; index += 1) {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  }
}
