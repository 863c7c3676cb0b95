import { useIsSchoolAdmin, useMembership } from '@/hooks/useMembership';
import type { ClassGroup } from '@/services/api/generated';

interface ClassPermissions {
  canManage: boolean;
  canAddPupils: boolean;
  canTakeRoll: boolean;
}

export function useClassPermissions(classGroup: ClassGroup): ClassPermissions {
  const { role } = useMembership();
  const canManage = useIsSchoolAdmin(classGroup.school_id);
  const isTeacher = role === 'teacher' && classGroup.is_own_class;
  return {
    canManage,
    canAddPupils: canManage && !classGroup.archived,
    canTakeRoll: (canManage || isTeacher) && !classGroup.archived,
  };
}
