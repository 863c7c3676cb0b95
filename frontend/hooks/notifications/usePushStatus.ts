import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useMembership';
import type { Account } from '@/services/api/generated';
import { getDeviceServices } from '@/services/device/deviceServices';
import type { PushPermission } from '@/services/device/types';
import { reportError } from '@/services/errorReporting';
import { usePushStore } from '@/stores/pushStore';
import { isAlertRecipient } from '@/utils/alertRecipients';

type PushStatus = 'enabled' | 'disabled' | 'denied';

export function receivesAlertMessages(account: Account): boolean {
  return account.memberships.some(isAlertRecipient);
}

/** Undefined until the account has answered on this phone. */
export function usePushOptIn(): boolean | undefined {
  const accountId = useAccount().id;
  return usePushStore((state) => state.optInByAccountId[accountId]);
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
