import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshOfflineData } from '@/services/offline/syncScheduler';

/** Refetches the focused screen's queries and the offline data. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  function refreshData(): void {
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void Promise.all([
      queryClient.refetchQueries({ type: 'active' }),
      refreshOfflineData(),
    ]).finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: refreshData };
}
