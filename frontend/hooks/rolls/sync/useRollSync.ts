import { CancelledError, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useMembership';
import { listRollSubmissionsQueryKey, type Membership } from '@/services/api/generated';
import { reportError } from '@/services/errorReporting';
import { subscribeToActivity } from '@/services/live/activity';
import { refreshApprovalOutcomes } from '@/services/sync/approvalOutcomes';
import { startRollUploader } from '@/services/sync/rollUploader';
import { useRollQueueStore } from '@/stores/rollQueueStore';
import { useSessionStore } from '@/stores/sessionStore';

import { prefetchOfflineData, SCHEDULE_STALE_TIME_MS } from './prefetchOfflineData';

/** A check uses the network only for data that is missing, invalidated or hours old. */
const STALE_CHECK_INTERVAL_MS = 30_000;
/** Short, because no live event arrives offline or in the background. */
const RESUMPTION_STALE_TIME_MS = 60_000;

/** Returns a function that stops the prefetching. */
function startPrefetching(memberships: Membership[]): () => void {
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function prefetchMemberships(staleTime: number): void {
    const prefetches = memberships.map((membership) => prefetchOfflineData(membership, staleTime));
    Promise.all(prefetches).catch((error: unknown) => {
      // Signing out cancels the queries in flight.
      if (!(error instanceof CancelledError)) reportError(error);
    });
  }

  const unsubscribe = subscribeToActivity((isActive) => {
    clearInterval(intervalId);
    if (!isActive) return;
    prefetchMemberships(RESUMPTION_STALE_TIME_MS);
    intervalId = setInterval(
      () => prefetchMemberships(SCHEDULE_STALE_TIME_MS),
      STALE_CHECK_INTERVAL_MS,
    );
  });
  return () => {
    unsubscribe();
    clearInterval(intervalId);
  };
}

/** Uploads the queue, follows its approvals and keeps the offline data current. */
export function useRollSync(): void {
  const { id: userId, memberships } = useAccount();
  const token = useSessionStore((state) => state.token);
  const hasPendingApproval = useRollQueueStore(({ submissions }) =>
    submissions.some(({ state }) => state === 'pending_approval'),
  );

  useEffect(() => (token ? startRollUploader({ userId, token }) : undefined), [userId, token]);
  useEffect(() => startPrefetching(memberships), [memberships]);
  useQuery({
    queryKey: [...listRollSubmissionsQueryKey(), 'pendingClientIds'],
    queryFn: refreshApprovalOutcomes,
    enabled: hasPendingApproval,
    notifyOnChangeProps: [],
  });
}
