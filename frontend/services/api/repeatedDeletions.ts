import { type AxiosResponse, HttpStatusCode, isAxiosError } from 'axios';

import { convertAxiosError, hasErrorCode, isConnectionError } from './errors';
import { client } from './generated/client.gen';

/** `/collection/id`, nested or not. The caller of such a DELETE must read no response body. */
const RESOURCE_PATH_PATTERN = /^(\/[^/?]+\/[^/?]+)+$/;

const unansweredRequestKeys = new Set<string>();

/**
 * The server answers 403 for a missing id. After an attempt that got no response, that answer shows
 * that the attempt deleted the resource, so this resolves it to a 204. It rethrows any other error.
 */
export function resolveRepeatedDeletion(error: unknown): AxiosResponse {
  if (!isAxiosError(error) || error.config?.method !== 'delete') throw error;
  const { url = '', headers } = error.config;
  const path = url.replace(client.getConfig().baseURL ?? '', '');
  const requestKey = `${String(headers.Authorization)} ${url}`;
  const apiError = convertAxiosError(error);
  if (isConnectionError(apiError) && RESOURCE_PATH_PATTERN.test(path)) {
    unansweredRequestKeys.add(requestKey);
  }
  const isMissing = hasErrorCode(apiError, 'forbidden');
  if (!error.response || !isMissing || !unansweredRequestKeys.delete(requestKey)) throw error;
  return { ...error.response, status: HttpStatusCode.NoContent, data: '' };
}
