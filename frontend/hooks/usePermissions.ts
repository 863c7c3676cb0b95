import { hasPermission, type Permission } from '@/utils/domain/permissions';

import { useMembership } from './useMembership';

interface Permissions {
  /** classId confines a supervisor's permission to that class. */
  can: (permission: Permission, classId?: string) => boolean;
}

/** The active membership's permissions. It has none in a schoolId other than its own. */
export function usePermissions(schoolId?: string): Permissions {
  const membership = useMembership();
  const isOwnSchool = schoolId === undefined || schoolId === membership.school_id;
  return {
    can: (permission, classId) => isOwnSchool && hasPermission(membership, permission, classId),
  };
}
