import {
  hashKey,
  type Query,
  type QueryFunctionContext,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMembership } from '@/hooks/useMembership';
import { type Child, listChildren, listChildrenQueryKey } from '@/services/api/generated';
import { fetchFullList } from '@/services/api/pagination';

function referencesPupil(query: Query, pupilId: string): boolean {
  return JSON.stringify([query.queryKey, query.state.data]).includes(pupilId);
}

/** Resetting a query also deletes its stored copy. */
function resetUnlinkedChildQueries(
  { client, queryKey }: QueryFunctionContext,
  linkedChildren: Child[],
): void {
  const previousChildren = client.getQueryData<Child[]>(queryKey) ?? [];
  for (const { id } of previousChildren) {
    if (linkedChildren.some((child) => child.id === id)) continue;
    void client.resetQueries({
      predicate: (query) => query.queryHash !== hashKey(queryKey) && referencesPupil(query, id),
    });
  }
}

/**
 * The children of the active parent membership. The query stays active behind other screens, so
 * that a removed link clears that child's cached data whichever screen is open.
 */
export function useChildren(): UseQueryResult<Child[]> {
  const query = { school_id: useMembership().school_id };
  return useQuery({
    queryKey: [...listChildrenQueryKey({ query }), 'all'],
    async queryFn(context) {
      const children = await fetchFullList(listChildren, query, { signal: context.signal });
      resetUnlinkedChildQueries(context, children);
      return children;
    },
  });
}
