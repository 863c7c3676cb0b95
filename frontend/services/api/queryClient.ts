import { MutationCache, type Query, QueryCache, QueryClient } from '@tanstack/react-query';

import { reportError, showErrorToast } from '@/services/errorReporting';
import { startTapGuard } from '@/stores/tapGuardStore';

import { hasErrorCode } from './errors';

const STALE_TIME_MS = 60_000;

/** A response can move a button under the finger, even before the mutation's own arrives. */
function handleQuerySuccess(): void {
  if (queryClient.isMutating({ predicate: ({ meta }) => meta?.isInPlace === true }) > 0) {
    startTapGuard();
  }
}

function handleQueryError(error: Error, query: Query<unknown, unknown>): void {
  if (hasErrorCode(error, 'forbidden')) {
    query.setState({ data: undefined, dataUpdatedAt: 0 });
  } else if (query.isActive() && !hasErrorCode(error, 'network')) {
    // The screen itself shows a refusal or a missing network.
    showErrorToast(error);
  } else {
    reportError(error);
  }
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onSuccess: handleQuerySuccess, onError: handleQueryError }),
  mutationCache: new MutationCache({ onError: showErrorToast }),
  defaultOptions: {
    queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
    // A save fails at once when offline, and its form keeps the input.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
