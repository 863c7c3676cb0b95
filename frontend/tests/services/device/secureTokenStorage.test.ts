import { secureTokenStorage } from '@/services/device/secureTokenStorage';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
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
