import { type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  listRollSubmissions,
  listRollSubmissionsQueryKey,
  type RollSubmission,
  type RollSubmissionUpdate,
  updateRollSubmissions,
} from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { getFullListOptions } from '@/services/api/pagination';
import { showToast } from '@/stores/toastStore';
import { splitIntoChunks } from '@/utils/domain/lists';

type SubmissionFilter = { outcome: 'pending_approval' } | { slot_id: string; date: string };

interface Decision extends RollSubmissionUpdate {
  submissionIds: string[];
}

/** The submissions in order of arrival. */
export function useSubmissions(filter: SubmissionFilter): UseQueryResult<RollSubmission[]> {
  const query = { school_id: useSchool().id, ...filter };
  return useScreenQuery(
    getFullListOptions(listRollSubmissions, listRollSubmissionsQueryKey, query),
  );
}

export function useSubmissionDecision(): UseMutationResult<number, Error, Decision> {
  const { t } = useTranslation();
  const school = useSchool();
  return useApiMutation(['rolls', 'alerts'], {
    async mutationFn({ submissionIds, outcome }) {
      let decidedCount = 0;
      for (const batch of splitIntoChunks(submissionIds, limits.max_batch_size)) {
        const { data: page } = await updateRollSubmissions({
          body: { school_id: school.id, submission_ids: batch, outcome },
        });
        decidedCount += page.items.filter((submission) => submission.outcome === outcome).length;
      }
      return decidedCount;
    },
    isInPlace: true,
    // The server leaves unchanged a submission that was decided or superseded in the meantime.
    onSuccess(decidedCount, { submissionIds, outcome }) {
      const skippedCount = submissionIds.length - decidedCount;
      if (skippedCount === 0) showToast(t(`approvals.${outcome}`, { count: decidedCount }));
      else showToast(t('approvals.alreadyDecided', { count: skippedCount }), 'error');
    },
  });
}
