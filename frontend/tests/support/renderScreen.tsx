import './nativeStyles';

import { StackActions } from '@react-navigation/native';
import { act, render, userEvent } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { navigationRef, Stack } from '@/app/navigation/stack';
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

/** Renders Screen above an empty one, for an action that closes it. */
export function renderPushedScreen(Screen, params) {
  const { user } = renderScreen((props) => props.route.params && <Screen {...props} />);
  act(() => navigationRef.dispatch(StackActions.push('ScreenUnderTest', params)));
  return { user };
}
