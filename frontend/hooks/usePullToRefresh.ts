import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Refetches the focused screen's queries. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  function refetchQueries(): void {
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: refetchQueries };
}
