import { usePermissions } from '@/hooks/usePermissions';
import type { ClassGroup } from '@/services/api/generated';

interface ClassPermissions {
  canManage: boolean;
  canAddPupils: boolean;
  canTakeRoll: boolean;
}

export function useClassPermissions(classGroup: ClassGroup): ClassPermissions {
  const { can } = usePermissions(classGroup.school_id);
  const canTakeRoll = can('takeAnyRoll') || (can('takeRoll') && classGroup.is_own_class);
  return {
    canManage: can('manageClasses'),
    canAddPupils: can('managePupils') && !classGroup.archived,
    canTakeRoll: canTakeRoll && !classGroup.archived,
  };
}
