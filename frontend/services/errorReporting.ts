import { HttpStatusCode } from 'axios';

import { showToast } from '@/stores/toastStore';

import { ApiError, getErrorMessage } from './api/errors';
import { getDeviceServices } from './device/deviceServices';

/** Records a non-fatal error, unless it is a refusal or a network failure. */
export function reportError(error: unknown): void {
  if (error instanceof ApiError && error.status !== HttpStatusCode.InternalServerError) return;
  getDeviceServices().crashReporter.recordError(
    error instanceof Error ? error : new Error(`a value of type ${typeof error} was thrown`),
  );
}

export function showErrorToast(error: unknown): void {
  reportError(error);
  showToast(getErrorMessage(error), 'error');
}
