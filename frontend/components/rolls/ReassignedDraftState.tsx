import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScreenScrollView } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { getSavedRolls } from '@/services/offline/downloads';
import { enqueueRoll } from '@/services/offline/rollQueue';
import { showToast } from '@/stores/toastStore';
import { findRoll, getLessonKey, type Lesson, type PupilStatuses } from '@/utils/domain/rolls';
import { formatStatusCounts } from '@/utils/formatting/rolls';

/** Submits a draft whose class the member can no longer read. */
export function ReassignedDraftState({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useOfflineStore(({ drafts }) => drafts[getLessonKey(lesson)]);
  const statuses: PupilStatuses = { ...draft?.statuses };
  // A group's first roll defines the group, so it lists every picked pupil.
  const presentPupilIds = draft?.pickedPupilIds ?? draft?.presentPupilIds ?? [];
  for (const pupilId of presentPupilIds) statuses[pupilId] ??= 'present';
  const { mutate, isPending } = useApiMutation(['rolls'], {
    mutationFn() {
      const savedRoll = findRoll(getSavedRolls(lesson.slot.school_id).items, lesson);
      return enqueueRoll({ ...lesson, statuses }, savedRoll?.revision ?? 0);
    },
    onSuccess() {
      showToast(t('rolls.submitted'));
      navigation.goBack();
    },
  });

  return (
    <ScreenScrollView>
      <EmptyState
        icon="swap-horizontal"
        tone="warning"
        title={formatStatusCounts(statuses)}
        message={t('sync.explanation.reassignedDraft')}
      />
      <Button label={t('rolls.submit')} isBusy={isPending} onPress={() => mutate()} />
    </ScreenScrollView>
  );
}
