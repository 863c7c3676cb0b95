import { queryClient } from './queryClient';

/**
 * Resolves when the refetch that follows a mutation ends. Until then the screen shows the old
 * state, and an idle button would invite a duplicate request.
 */
export function waitForRefetch(): Promise<void> {
  return queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
}
