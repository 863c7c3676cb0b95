import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type ConfirmedMutation, useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { ApiError } from '@/services/api/errors';
import { deleteRoll } from '@/services/api/generated';
import { offlineStore } from '@/services/offline/offlineStore';
import { deleteDraft, deleteSubmission } from '@/services/offline/rollQueue';
import { selectSubmissions } from '@/services/offline/selectors';
import { buildDeletionConfirmation } from '@/stores/confirmationStore';
import { getLessonKey, type Lesson } from '@/utils/domain/rolls';

/** Deletes the roll on the server, then the lesson's draft and submissions on the phone. */
export function useRollDeletion(lesson: Lesson, savedRevision = 0): ConfirmedMutation {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return useConfirmedMutation(['rolls', 'alerts'], {
    getConfirmation: () =>
      buildDeletionConfirmation(t('rolls.deletion.title'), t('rolls.deletion.message')),
    async mutationFn() {
      const submissions = selectSubmissions(offlineStore.getState()).filter(
        (submission) => getLessonKey(submission) === getLessonKey(lesson),
      );
      // An upload that is in flight could arrive after the deletion, and restore the roll.
      if (submissions.some(({ state }) => state === 'queued')) throw new ApiError('roll_queued');
      await deleteRoll({
        query: { slot_id: lesson.slot.id, date: lesson.date, base_revision: savedRevision },
      });
      await Promise.all([deleteDraft(lesson), ...submissions.map(deleteSubmission)]);
    },
    successMessage: t('rolls.deletion.done'),
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
