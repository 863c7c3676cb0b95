import { hasPermission, type Permission } from '@/utils/domain/permissions';

import { useMembership } from './useMembership';

interface Permissions {
  can: (permission: Permission) => boolean;
}

/** The active membership's permissions. It has none in a schoolId other than its own. */
export function usePermissions(schoolId?: string): Permissions {
  const membership = useMembership();
  const isOwnSchool = schoolId === undefined || schoolId === membership.school_id;
  return { can: (permission) => isOwnSchool && hasPermission(membership, permission) };
}
