import type { UseQueryResult } from '@tanstack/react-query';

import { useMembership } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type Child, listChildren, listChildrenQueryKey } from '@/services/api/generated';
import { getFullListOptions } from '@/services/api/pagination';

/** The children of the active parent membership. */
export function useChildren(): UseQueryResult<Child[]> {
  const { school_id } = useMembership();
  return useScreenQuery(getFullListOptions(listChildren, listChildrenQueryKey, { school_id }));
}
