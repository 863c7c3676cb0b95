import { startTapGuard } from '@/stores/tapGuardStore';

import { queryClient } from './queryClient';

/**
 * Resolves when the refetch that follows a mutation ends. Until then the screen shows the old
 * state, and an idle button would invite a duplicate request. Each response can move another row's
 * button under the finger, so each starts the tap guard.
 */
export async function waitForRefetch(): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await Promise.allSettled(queries.map(({ promise }) => promise?.then(startTapGuard)));
}
