import { usePermissions } from '@/hooks/usePermissions';
import type { PupilTimeline } from '@/services/api/generated';
import type { PupilEnrollment } from '@/utils/domain/pupilValues';

/** Undefined for a member who cannot change the pupil's enrollment. */
export function useManagedPupil({ pupil, withdrawal }: PupilTimeline): PupilEnrollment | undefined {
  if (!usePermissions(pupil.school_id).can('managePupils')) return undefined;
  return {
    ...pupil,
    withdrawn: withdrawal !== null,
    withdrawal_date: withdrawal?.date,
    withdrawal_reason: withdrawal?.reason,
    expected_return_date: withdrawal?.expected_return_date,
  };
}
