import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from '@/services/device/crashlyticsReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

it('sends an error to Crashlytics', () => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  const error = new Error('TypeError');

  createCrashlyticsReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

it('does not start Crashlytics in a build without a Firebase app', () => {
  getApps.mockReturnValue([]);

  createCrashlyticsReporter().recordError(new Error('TypeError'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('removes the message of an uncaught error', () => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashlyticsReporter();

  ErrorUtils.reportFatalError(new TypeError('cannot read Awa Diallo'));

  const [error] = crashlyticsHandler.mock.lastCall;
  expect(error.message + error.stack).not.toContain('Awa');
});

it('records a rejection that Hermes reports as unhandled, without its message', () => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  createCrashlyticsReporter();

  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, new TypeError('cannot read Awa Diallo'));

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('TypeError'));
});
