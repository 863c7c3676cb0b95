import { render, screen, userEvent } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { App } from '@/app/App';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from '../support/accounts';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';

jest.mock('expo-splash-screen');
jest.mock('@/app/auth/PrivacyScreen', () => ({
  PrivacyScreen() {
    throw new TypeError('cannot render Awa Diallo');
  },
}));

function findSignInButton() {
  return screen.findByRole('button', { name: 'Continue with account' });
}

describe('when a screen throws', () => {
  async function openThrowingScreen() {
    const services = createFakeDeviceServices();
    render(<App apiUrl="" services={services} />);
    await userEvent.press(await screen.findByRole('button', { name: /Privacy/ }));
    return services;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it('reports the error without its message', async () => {
    const { crashReporter } = await openThrowingScreen();

    expect(crashReporter.recordError.mock.calls).toEqual([[new Error('TypeError')]]);
  });

  it('resets to the first screen on Back to Home', async () => {
    await openThrowingScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

    expect(await findSignInButton()).toBeOnTheScreen();
  });
});

it('hides the splash screen once it has started', async () => {
  render(<App apiUrl="" services={createFakeDeviceServices()} />);
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await findSignInButton();

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('opens on Sign-in when the stored account’s token is unreadable', async () => {
  useSessionStore.setState({ account: buildAccount('teacher') });
  const services = createFakeDeviceServices();
  services.tokenStorage.readToken = () => Promise.reject(new Error('decryption failed'));

  render(<App apiUrl="" services={services} />);

  expect(await findSignInButton()).toBeOnTheScreen();
});
