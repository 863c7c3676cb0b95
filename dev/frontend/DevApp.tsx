import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/stack';
import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { queryClient } from '@/services/api/queryClient';
import { nativeFilePicker } from '@/services/device/nativeFilePicker';
import { nativeSharing } from '@/services/device/nativeSharing';
import { secureTokenStorage } from '@/services/device/secureTokenStorage';
import type { DeviceServices } from '@/services/device/types';
import { offlineStore } from '@/services/offline/offlineStore';
import { refreshOfflineData } from '@/services/offline/syncScheduler';
import { usePreferencesStore } from '@/stores/preferencesStore';
import Constants from 'expo-constants';
import { Profiler, type ProfilerOnRenderCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFilePicker } from './browser/browserFilePicker';
import { browserSharing } from './browser/browserSharing';
import { browserTokenStorage } from './browser/browserTokenStorage';
import { fakePush } from './fakePush';

const API_PORT = 8000;

const phoneServices: DeviceServices = {
  tokenStorage: secureTokenStorage,
  crashReporter: { recordError: console.error },
  filePicker: nativeFilePicker,
  sharing: nativeSharing,
  push: fakePush,
  // Expo Go and browsers run no background task.
  backgroundTask: { schedule: async () => {}, cancel: async () => {} },
  DateTimePicker: NativeDateTimePicker,
};

const browserServices: DeviceServices = {
  ...phoneServices,
  tokenStorage: browserTokenStorage,
  filePicker: browserFilePicker,
  sharing: browserSharing,
  DateTimePicker: BrowserDateTimePicker,
};

/** The API runs on the machine that serves the bundle. */
function getPhoneApiUrl(): string {
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${API_PORT}`;
}

/** End-to-end tests store the address of their own server. */
function getBrowserApiUrl(): string {
  return localStorage.getItem('dev:apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
}

const renderTotals = { commitCount: 0, durationMs: 0 };

const recordRender: ProfilerOnRenderCallback = (_id, _phase, durationMs) => {
  renderTotals.commitCount += 1;
  renderTotals.durationMs += durationMs;
};

// Lets Playwright open a screen, reload its data, switch the language and read the profiler.
Object.assign(globalThis, {
  navigationRef,
  offlineStore,
  queryClient,
  refreshOfflineData,
  renderTotals,
  usePreferencesStore,
});

export function DevApp(): ReactElement {
  return Platform.OS === 'web' ? (
    <Profiler id="app" onRender={recordRender}>
      <App apiUrl={getBrowserApiUrl()} services={browserServices} />
    </Profiler>
  ) : (
    <App apiUrl={getPhoneApiUrl()} services={phoneServices} />
  );
}
