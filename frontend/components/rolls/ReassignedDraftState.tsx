import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScreenScrollView } from '@/components/ui';
import { useQueueRolls } from '@/hooks/rolls/useQueueRolls';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { getSavedRolls } from '@/services/offline/downloads';
import {
  findRoll,
  getLessonKey,
  getRollStatuses,
  type Lesson,
  type PupilStatuses,
} from '@/utils/domain/rolls';
import { formatStatusCounts } from '@/utils/formatting/rolls';

/** Submits a draft whose class the member can no longer read. */
export function ReassignedDraftState({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting, queueRolls } = useQueueRolls();
  const draft = useOfflineStore(({ drafts }) => drafts[getLessonKey(lesson)]);
  const savedRoll = findRoll(getSavedRolls(lesson.slot.school_id).items, lesson);
  const savedStatuses = getRollStatuses(savedRoll);
  const statuses: PupilStatuses = { ...draft?.statuses };
  // A group's first roll defines the group, so it lists every picked pupil.
  const presentPupilIds = draft?.pickedPupilIds ?? draft?.presentPupilIds ?? [];
  for (const pupilId of presentPupilIds) {
    // savedRoll can be newer than the draft, and a pupil who is left out keeps their record.
    if (!savedStatuses[pupilId]) statuses[pupilId] ??= 'present';
  }
  function submitDraft(): void {
    const baseRevision = savedRoll?.revision ?? 0;
    void queueRolls([{ ...lesson, statuses, baseRevision }], t('rolls.submitted'));
  }

  return (
    <ScreenScrollView>
      <EmptyState
        icon="swap-horizontal"
        tone="warning"
        title={formatStatusCounts(statuses)}
        message={t('sync.explanation.reassignedDraft')}
      />
      <Button label={t('rolls.submit')} isBusy={isSubmitting} onPress={submitDraft} />
    </ScreenScrollView>
  );
}
