import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listMembers, listMembersQueryKey, type Member, type Role } from '@/services/api/generated';
import { createFullListQuery } from '@/services/api/pagination';

interface MemberFilter {
  school_id: string;
  role?: Role;
  is_staff?: boolean;
  pupil_id?: string;
}

export function getMemberListOptions(query: MemberFilter): UseQueryOptions<Member[]> {
  return {
    queryKey: [...listMembersQueryKey({ query }), 'all'],
    queryFn: createFullListQuery(listMembers, query),
  };
}

/** Includes revoked members. A role other than admin receives only teachers' names. */
export function useMembers(schoolId: string, role: Role): UseQueryResult<Member[]> {
  return useScreenQuery(getMemberListOptions({ school_id: schoolId, role }));
}
