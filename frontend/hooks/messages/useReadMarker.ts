import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateAffectedQueries } from '@/services/api/topics';
import { reportError } from '@/services/errorReporting';

/** Calls markRead while the screen shows the item with unreadId. A failure leaves it unread. */
export function useReadMarker(
  unreadId: string | undefined,
  markRead: (id: string) => Promise<unknown>,
): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const sendMarker = useEffectEvent(async (id: string) => {
    await markRead(id);
    await invalidateAffectedQueries([{ topic: 'messages' }]);
  });

  useEffect(() => {
    if (unreadId && isFocused && isOnline) sendMarker(unreadId).catch(reportError);
  }, [unreadId, isFocused, isOnline]);
}
