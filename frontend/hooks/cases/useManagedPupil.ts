import { usePupil } from '@/hooks/pupils/usePupil';
import { usePermissions } from '@/hooks/usePermissions';
import type { Pupil, PupilTimeline } from '@/services/api/generated';

/** Undefined until loaded, and for a member who cannot change the pupil's enrollment. */
export function useManagedPupil({ pupil }: PupilTimeline): Pupil | undefined {
  const canManagePupil = usePermissions(pupil.school_id).can('managePupils');
  const { data } = usePupil(pupil.id);
  return canManagePupil ? data : undefined;
}
