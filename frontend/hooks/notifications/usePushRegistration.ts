import { useEffect } from 'react';

import { reportError } from '@/services/errorReporting';
import { subscribeToActivity } from '@/services/live/activity';
import { invalidateDeviceToken, syncPushToken } from '@/services/notifications/pushRegistration';
import { usePushStore } from '@/stores/pushStore';
import { useSessionStore } from '@/stores/sessionStore';

import { usePushOptIn } from './usePushStatus';

/** While isEnabled, runs task at once, on foreground and on reconnection. */
function useActivityTask(isEnabled: boolean, task: (signal: AbortSignal) => Promise<void>): void {
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const unsubscribe = subscribeToActivity((isActive) => {
      if (isActive) task(controller.signal).catch(reportError);
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [isEnabled, task]);
}

export function usePushRegistration(): void {
  const isOptedIn = usePushOptIn() ?? false;
  const isSignedOut = useSessionStore((state) => state.account === null);
  const hasDeviceToken = usePushStore((state) => state.hasDeviceToken);

  useActivityTask(isOptedIn, syncPushToken);
  // After a 401 or an offline sign-out, the server still has the token.
  useActivityTask(isSignedOut && hasDeviceToken, invalidateDeviceToken);
}
