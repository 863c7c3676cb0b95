import ExpoSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { secureTokenStorage } from '@/services/device/secureTokenStorage';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: jest.fn(async (key) => values.get(key) ?? null),
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

it('reads the token that it wrote', async () => {
  await secureTokenStorage.writeToken('token-1');

  expect(await secureTokenStorage.readToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await secureTokenStorage.writeToken('token-1');

  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.readToken()).toBeNull();
});

it('reads the token after two keystore failures', async () => {
  await secureTokenStorage.writeToken('token-1');
  const error = new Error('Could not decrypt the value');
  ExpoSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  const token = secureTokenStorage.readToken();
  await jest.runAllTimersAsync();

  expect(await token).toBe('token-1');
});
