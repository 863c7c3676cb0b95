import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { getClass, replaceSupervisors } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { setIncluded } from '@/utils/domain/lists';

interface Assignment {
  memberId: string;
  isAssigned: boolean;
}

/** Adds or removes one of the class's supervisors. */
export function useSupervisorAssignment(
  classId: string,
): UseMutationResult<void, Error, Assignment> {
  const { t } = useTranslation();
  const path = { class_id: classId };
  return useApiMutation(['classes'], {
    scope: { id: classId },
    async mutationFn({ memberId, isAssigned }) {
      // The request replaces the whole list, so a cached one could undo another admin's change.
      const { supervisors } = (await getClass({ path })).data;
      const memberIds = supervisors.map(({ member_id }) => member_id);
      const body = { member_ids: setIncluded(memberIds, memberId, isAssigned) };
      await replaceSupervisors({ path, body });
    },
    isInPlace: true,
    onSuccess(_result, { isAssigned }) {
      showToast(t(isAssigned ? 'supervisors.added' : 'supervisors.removed'));
    },
  });
}
