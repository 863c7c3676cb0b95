import { AxiosError, type AxiosResponse, create, HttpStatusCode, isAxiosError } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/config/api';
import { expireSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { ApiError, convertAxiosError } from './errors';
import { client } from './generated/client.gen';

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

function getSessionAuthorization(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

/** A carrier's top-up page answers any request with 200 and HTML. */
function rejectCaptivePortalResponse(response: AxiosResponse): AxiosResponse {
  const expectsJson = response.config.responseType === 'json';
  const isHtml = String(response.headers['content-type']).includes('text/html');
  const hasContent = response.status !== HttpStatusCode.NoContent;
  const isJson = typeof response.data === 'object' && response.data !== null;
  if (hasContent && (expectsJson ? !isJson : isHtml)) throw new ApiError('network');
  return response;
}

async function handleRequestError(error: unknown): Promise<never> {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
  const apiError = convertAxiosError(error);
  const authorization = error.config?.headers.Authorization;
  // A late 401 for an earlier token must not end the session that replaced it.
  if (
    apiError.code === 'unauthorized' &&
    authorization &&
    authorization === getSessionAuthorization()
  ) {
    await expireSession();
  }
  throw apiError;
}

httpClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getSessionAuthorization();
  return config;
});
httpClient.interceptors.response.use(rejectCaptivePortalResponse, handleRequestError);

export function configureApiClient(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
  client.setConfig({ axios: httpClient, baseURL: apiUrl });
}
