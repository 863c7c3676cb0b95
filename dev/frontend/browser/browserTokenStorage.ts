import type { TokenStorage } from '@/services/device/types';

const TOKEN_KEY = 'dev:token';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
