import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { Member, Role } from '@/services/api/generated';
import { getMemberListOptions } from '@/services/queries/members';

/** Includes revoked members. A role other than admin receives only teachers' names. */
export function useMembers(schoolId: string, role: Role): UseQueryResult<Member[]> {
  return useScreenQuery(getMemberListOptions({ school_id: schoolId, role }));
}
