import {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  create,
  HttpStatusCode,
  isAxiosError,
} from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/config/api';
import { expireSession } from '@/services/session';
import { useServerStore, VERSION_MISMATCHES } from '@/stores/serverStore';
import { useSessionStore } from '@/stores/sessionStore';

import { ApiError, convertAxiosError } from './errors';
import { client } from './generated/client.gen';
import limits from './generated/limits.json';
import { resolveRepeatedDeletion } from './repeatedDeletions';
import { recordDeadline } from './requestTiming';

export const httpClient = create({
  headers: { 'Nipo-API': limits.api_version },
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

function getSessionAuthorization(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function isForActiveServer(config: AxiosRequestConfig | undefined): boolean {
  return httpClient.getUri(config).startsWith(`${httpClient.defaults.baseURL}/`);
}

/** The caller would otherwise pass the previous server's token or data to the active one. */
function rejectPreviousServerResponse(response: AxiosResponse): AxiosResponse {
  const isServerCheck = response.config.url === '/server';
  if (!isServerCheck && !isForActiveServer(response.config)) throw new ApiError('network');
  return response;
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
  const versionMismatch = VERSION_MISMATCHES.find((code) => code === apiError.code);
  if (versionMismatch && isForActiveServer(error.config))
    useServerStore.setState({ versionMismatch });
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

httpClient.interceptors.request.use(recordDeadline);
httpClient.interceptors.request.use((config) => {
  if (isForActiveServer(config)) config.headers.Authorization ??= getSessionAuthorization();
  return config;
});
httpClient.interceptors.response.use(undefined, resolveRepeatedDeletion);
httpClient.interceptors.response.use(rejectCaptivePortalResponse, handleRequestError);
httpClient.interceptors.response.use(rejectPreviousServerResponse);

export function configureApiClient(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
  client.setConfig({ axios: httpClient, baseURL: apiUrl });
}
