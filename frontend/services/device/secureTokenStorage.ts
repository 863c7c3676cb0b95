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

export const secureTokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
