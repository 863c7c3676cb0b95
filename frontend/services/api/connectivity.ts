import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds TanStack Query's onlineManager and focusManager, which the rest of the app reads. */
export function monitorConnectivity(): void {
  // The reachability probe costs data, and a school's server can be on a LAN without Internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under its own prompts and panels, which must not close the socket.
      setFocused(state !== 'background');
      // iOS does not report a change of network that happened in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}

/** A suspended app can have missed a change of network. */
export async function refreshConnectivity(): Promise<void> {
  const { isConnected } = await NetInfo.refresh();
  onlineManager.setOnline(isConnected !== false);
}
