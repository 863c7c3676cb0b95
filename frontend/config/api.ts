import Constants from 'expo-constants';

export const REQUEST_TIMEOUT_MS = 15_000;

export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the app config: set API_URL for the build');
  }
  return apiUrl;
}
