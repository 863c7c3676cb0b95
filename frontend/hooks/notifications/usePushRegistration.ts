import { useEffect } from 'react';

import { getDeviceServices } from '@/services/device/deviceServices';
import { reportError } from '@/services/errorReporting';
import { subscribeToActivity } from '@/services/live/activity';
import { createTokenSynchronizer } from '@/services/notifications/pushRegistration';
import { useSessionStore } from '@/stores/sessionStore';

import { usePushOptIn } from './usePushStatus';

/** Checks an opted-in account's token and permission on start, foreground and reconnection. */
export function usePushRegistration(): void {
  const isOptedIn = usePushOptIn();

  useEffect(() => {
    if (!isOptedIn) return;
    const controller = new AbortController();
    const synchronizeToken = createTokenSynchronizer(controller.signal);
    const unsubscribe = subscribeToActivity((isActive) => {
      if (isActive) synchronizeToken().catch(reportError);
    });
    return () => {
      controller.abort();
      unsubscribe();
      // After a 401 or an offline sign-out, the server still has the token.
      if (useSessionStore.getState().account === null) {
        getDeviceServices().push.unregister().catch(reportError);
      }
    };
  }, [isOptedIn]);
}
