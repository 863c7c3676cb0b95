import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'session-token';

export const secureTokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
