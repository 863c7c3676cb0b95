import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { monitorConnectivity } from '@/services/api/connectivity';

function setAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(monitorConnectivity);

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('maps the network state %j to isOnline=%s', (state, expected) => {
  onlineManager.setOnline(!expected);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(onlineManager.isOnline()).toBe(expected);
});

it.each([
  ['background', false],
  ['inactive', true],
  ['active', true],
])('maps the app state %s to isFocused=%s', (state, expected) => {
  focusManager.setFocused(!expected);

  setAppState(state);

  expect(focusManager.isFocused()).toBe(expected);
});

it('reads the network state again on returning to the foreground', () => {
  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
