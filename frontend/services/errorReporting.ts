import { showToast } from '@/stores/toastStore';

import { ApiError, getErrorMessage, isServerError } from './api/errors';
import { getDeviceServices } from './device/deviceServices';

// A failed save reaches both the mutation cache's handler and its form's.
let lastReportedError: unknown;

/** Keeps the type and the stack frames. A library's message can quote a name or a file name. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`a value of type ${typeof error} was thrown`);
  const redactedError = new Error(error instanceof ApiError ? error.message : error.name);
  redactedError.stack = error.stack?.replace(error.message, redactedError.message);
  return redactedError;
}

/** Records a non-fatal error, unless it is a refusal or a network failure. */
export function reportError(error: unknown): void {
  if (error === lastReportedError || (error instanceof ApiError && !isServerError(error))) return;
  lastReportedError = error;
  getDeviceServices().crashReporter.recordError(redactError(error));
}

export function showErrorToast(error: unknown): void {
  reportError(error);
  showToast(getErrorMessage(error), 'error');
}
