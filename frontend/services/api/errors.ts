import { type AxiosError, HttpStatusCode } from 'axios';

import { i18n } from '@/i18n';
import { english } from '@/i18n/en';

import type { ErrorBody } from './generated';
import { isTimeout } from './requestTiming';

/** A failed request. It holds no URL, header or request body. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    /** The server's error code, or `network`, `timeout` or `unknown`. */
    readonly code: string,
    /** Undefined when no response came from the Nipo server. */
    readonly status?: number,
    readonly fields: ErrorBody['fields'] = {},
    readonly details: ErrorBody['details'] = {},
  ) {
    super(`request failed with code=${code}, status=${status}`);
  }
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'fields' in data;
}

/** A response without Nipo's error body comes from a proxy or a carrier: it is a network error. */
export function convertAxiosError(error: AxiosError): ApiError {
  const { response } = error;
  if (response && isErrorBody(response.data)) {
    const { data, status } = response;
    // A missing id answers 403, so only an older server lacks a route that the app requests.
    const errorCode = data.code === 'route_not_found' ? 'server_outdated' : data.code;
    return new ApiError(errorCode, status, data.fields, data.details);
  }
  return new ApiError(isTimeout(error) ? 'timeout' : 'network');
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout');
}

/** The server refused the request's values, and saved nothing. */
export function isInputError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === HttpStatusCode.Conflict ||
      error.status === HttpStatusCode.UnprocessableEntity)
  );
}

const REFUSAL_STATUSES = [
  HttpStatusCode.Forbidden,
  HttpStatusCode.Conflict,
  HttpStatusCode.PayloadTooLarge,
  HttpStatusCode.UnprocessableEntity,
];

/** A retry of the same request would get the same answer. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && REFUSAL_STATUSES.some((status) => status === error.status);
}

export function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status === HttpStatusCode.InternalServerError;
}

function isTranslatedCode(code: string): code is keyof typeof english.errors {
  return code in english.errors;
}

export function translateErrorCode({ code, details }: Pick<ErrorBody, 'code' | 'details'>): string {
  return i18n.t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`, { replace: details });
}

/** Native modules report it in the message only: SQLite's, or that of errno ENOSPC. */
function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && /disk is full|No space left/.test(error.message);
}

export function getErrorMessage(error: unknown): string {
  if (isStorageFullError(error)) return i18n.t('errors.phone_storage_full');
  return error instanceof ApiError ? translateErrorCode(error) : i18n.t('errors.unknown');
}

/** The message of each rejected field, by the API's field name. */
export function getFieldErrorMessages(error: ApiError): Record<string, string> {
  return Object.fromEntries(
    Object.entries(error.fields).map(([field, code]) => [
      field,
      i18n.t(`errors.${isTranslatedCode(code) ? code : 'validation_failed'}`, {
        replace: error.details,
      }),
    ]),
  );
}
