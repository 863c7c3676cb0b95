import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { registerDeviceServices } from '@/services/device/deviceServices';
import { activateServer } from '@/services/server';
import { clearSession } from '@/services/session';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { discardSignIn } from '@/stores/signInStore';
import { dismissToast } from '@/stores/toastStore';

import { NOW } from './accounts';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { mockApi } from './mockApi';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  mockApi.reset();
  activateServer('');
  discardSignIn();
  registerDeviceServices(createFakeDeviceServices());
  await clearSession();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  usePreferencesStore.setState({ language: 'en', theme: 'system' });
  dismissToast();
});
