import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import {
  deleteSlotMutation,
  deleteSubstitutionMutation,
  type Substitution,
  type TimetableSlot,
} from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

interface LessonDeletions {
  isDeletingSlot: boolean;
  deleteSlot: (slot: TimetableSlot) => Promise<void>;
  deleteSubstitution: (substitution: Substitution) => Promise<void>;
}

/** Each deletion asks for confirmation first. */
export function useLessonDeletions(): LessonDeletions {
  const { t } = useTranslation();
  const removeSlotMutation = useApiMutation(['timetable'], {
    ...deleteSlotMutation(),
    onSuccess: () => showToast(t('timetable.lesson.deleted')),
  });
  const removeSubstitutionMutation = useApiMutation(['timetable'], {
    ...deleteSubstitutionMutation(),
    onSuccess: () => showToast(t('timetable.substitute.removed')),
  });

  return {
    isDeletingSlot: removeSlotMutation.isPending,
    async deleteSlot({ id }) {
      const isConfirmed = await requestConfirmation({
        title: t('timetable.lesson.deleteTitle'),
        message: t('timetable.lesson.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) removeSlotMutation.mutate({ path: { slot_id: id } });
    },
    async deleteSubstitution({ id, teacher_name }) {
      const name = teacher_name ?? t('common.formerMember');
      const isConfirmed = await requestConfirmation({
        title: t('timetable.substitute.removeTitle'),
        message: t('timetable.substitute.removeMessage', { name }),
        confirmLabel: t('timetable.substitute.removeConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) removeSubstitutionMutation.mutate({ path: { substitution_id: id } });
    },
  };
}
