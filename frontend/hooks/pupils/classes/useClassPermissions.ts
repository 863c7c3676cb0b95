import { usePermissions } from '@/hooks/usePermissions';
import type { ClassGroup } from '@/services/api/generated';

interface ClassPermissions {
  canViewPupils: boolean;
  canManage: boolean;
  canAddPupils: boolean;
  canTakeRoll: boolean;
}

export function useClassPermissions(classGroup: ClassGroup): ClassPermissions {
  const { can } = usePermissions(classGroup.school_id);
  // An official also opens the classes of their other schools.
  const canViewAllClasses = usePermissions().can('viewAllClasses');
  const canTakeRoll = can('takeAnyRoll') || (can('takeRoll') && classGroup.is_own_class);
  return {
    canViewPupils: canViewAllClasses || classGroup.is_own_class,
    canManage: can('manageClasses'),
    canAddPupils: can('managePupils') && !classGroup.archived,
    canTakeRoll: canTakeRoll && !classGroup.archived,
  };
}
