import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { ApiError } from '@/services/api/errors';
import { deleteRoll } from '@/services/api/generated';
import { offlineStore } from '@/services/offline/offlineStore';
import { deleteDraft, deleteSubmission } from '@/services/offline/rollQueue';
import { selectSubmissions } from '@/services/offline/selectors';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { getLessonKey, type Lesson } from '@/utils/domain/rolls';

interface RollDeletion {
  isDeleting: boolean;
  confirmDeletion: () => Promise<void>;
}

/** Deletes the roll on the server, then the lesson's draft and submissions on the phone. */
export function useRollDeletion(lesson: Lesson, savedRevision = 0): RollDeletion {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useApiMutation(['rolls', 'alerts'], {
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
    onSuccess() {
      showToast(t('rolls.deletion.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return {
    isDeleting: isPending,
    async confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: t('rolls.deletion.title'),
        message: t('rolls.deletion.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) mutate();
    },
  };
}
