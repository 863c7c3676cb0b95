import type { UseQueryOptions } from '@tanstack/react-query';

import { listMembers, listMembersQueryKey, type Member, type Role } from '@/services/api/generated';
import { getFullListOptions } from '@/services/api/pagination';

interface MemberFilter {
  school_id: string;
  role?: Role;
  is_staff?: boolean;
  pupil_id?: string;
}

export function getMemberListOptions(query: MemberFilter): UseQueryOptions<Member[]> {
  return getFullListOptions(listMembers, listMembersQueryKey, query);
}
