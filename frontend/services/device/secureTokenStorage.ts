import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'session-token';
// iOS can launch the app while the phone is locked. No backup moves the token to another phone.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const RETRY_DELAYS_MS = [200, 1000];

/** Android's keystore can fail transiently, and a failed read signs the user out. */
async function retryOnError<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await operation();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return operation();
}

export const secureTokenStorage: TokenStorage = {
  readToken: () => retryOnError(() => getItemAsync(TOKEN_KEY)),
  writeToken: (token) => retryOnError(() => setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS)),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
