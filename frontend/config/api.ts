import Constants from 'expo-constants';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The build's default server, if it has one. */
export function getConfiguredApiUrl(): string | undefined {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  return typeof apiUrl === 'string' ? apiUrl : undefined;
}
