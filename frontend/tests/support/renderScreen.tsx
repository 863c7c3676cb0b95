import './nativeStyles';

import { render, userEvent } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { Stack } from '@/app/navigation/stack';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from './accounts';

/** Renders one screen inside the app's providers. Pass `account: null` to be signed out. */
export function renderScreen(Screen, { params = undefined, account = buildAccount('admin') } = {}) {
  useSessionStore.setState({ account, token: account && 'test-token' });
  render(
    <AppProviders>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
      </Stack.Navigator>
    </AppProviders>,
  );
  return { user: userEvent.setup() };
}
