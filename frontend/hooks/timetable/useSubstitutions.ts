import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  listSubstitutions,
  listSubstitutionsQueryKey,
  type Substitution,
} from '@/services/api/generated';
import { createFullListQuery } from '@/services/api/pagination';

interface SubstitutionFilter {
  slot_id?: string;
  /** The substitute or the slot's teacher. */
  involved_member_id?: string;
}

/** The substitutions of the last 7 days and the future ones, by date. Staff only. */
export function getSubstitutionListOptions(
  schoolId: string,
  filter: SubstitutionFilter = {},
): UseQueryOptions<Substitution[]> {
  const query = { school_id: schoolId, recent: true, ...filter };
  return {
    queryKey: [...listSubstitutionsQueryKey({ query }), 'all'],
    queryFn: createFullListQuery(listSubstitutions, query),
    meta: { isRequiredOffline: true },
  };
}

export function useSubstitutions(
  schoolId: string,
  filter: SubstitutionFilter,
): UseQueryResult<Substitution[]> {
  return useScreenQuery(getSubstitutionListOptions(schoolId, filter));
}
