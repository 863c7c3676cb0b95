import './nativeStyles';

import { render, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';

import { createFakeDeviceServices } from './fakeDeviceServices';
import { advanceTime } from './interactions';

jest.mock('expo-splash-screen');
jest.mock('@/hooks/useLiveUpdates');

/** Starts the whole app from AsyncStorage, with a token in the secure store and no socket. */
export async function renderApp(serviceOverrides = {}) {
  const services = { ...createFakeDeviceServices(), ...serviceOverrides };
  await services.tokenStorage.writeToken('stored-token');
  render(<App apiUrl="" services={services} />);
  await advanceTime();
  await advanceTime();
  return { user: userEvent.setup(), services };
}
