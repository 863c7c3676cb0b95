import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getDeviceServices } from '@/services/device/deviceServices';
import type { PushPermission } from '@/services/device/types';
import { reportError } from '@/services/errorReporting';
import { usePushStore } from '@/stores/pushStore';
import { useSessionStore } from '@/stores/sessionStore';

type PushStatus = 'enabled' | 'disabled' | 'denied';

/** Undefined until the account has answered on this phone. */
export function usePushOptIn(): boolean | undefined {
  const accountId = useSessionStore((state) => state.account?.id);
  return usePushStore((state) => (accountId ? state.optInByAccountId[accountId] : undefined));
}

export function usePushStatus(): PushStatus {
  const isOptedIn = usePushOptIn();
  const [permission, setPermission] = useState<PushPermission>('granted');

  useEffect(() => {
    function readPermission(): void {
      getDeviceServices().push.getPermission().then(setPermission, reportError);
    }
    readPermission();
    // The permission changes in the system settings, and in the prompt that precedes an answer.
    const unsubscribers = [
      focusManager.subscribe(readPermission),
      usePushStore.subscribe(readPermission),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, []);

  if (permission === 'denied') return 'denied';
  return isOptedIn && permission === 'granted' ? 'enabled' : 'disabled';
}
