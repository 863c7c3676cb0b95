/** What Take roll shows in place of the pupils. */

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScreenScrollView } from '@/components/ui';
import type { RollLesson } from '@/hooks/rolls/useRollLesson';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePermissions } from '@/hooks/usePermissions';
import { deleteLessonCancellationMutation } from '@/services/api/generated';
import { showErrorToast } from '@/services/errorReporting';
import { deleteSubmission } from '@/services/offline/rollQueue';
import type { EditableRoll } from '@/utils/domain/editableRoll';
import type { Lesson } from '@/utils/domain/rolls';
import type { LocalSubmission } from '@/utils/domain/submissions';

import { SubmissionNotice } from './sync/SubmissionNotice';

interface CancelledLessonStateProps {
  rollLesson: RollLesson;
  cancellation: NonNullable<EditableRoll['cancellation']>;
  submission?: LocalSubmission;
}

export function CancelledLessonState({
  rollLesson,
  cancellation,
  submission,
}: CancelledLessonStateProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess } = useApiMutation(
    ['rolls'],
    deleteLessonCancellationMutation(),
  );

  function restoreLesson(): void {
    if (cancellation.id) mutate({ path: { cancellation_id: cancellation.id } });
    else if (submission) deleteSubmission(submission).catch(showErrorToast);
  }

  return (
    <ScreenScrollView>
      {submission && <SubmissionNotice submission={submission} />}
      <EmptyState
        icon="remove-circle"
        tone="muted"
        title={t('rolls.notHeld.title')}
        message={`${t(`rolls.notHeld.reason.${cancellation.reason}`)}. ${t('rolls.notHeld.effect')}`}
      />
      {!rollLesson.refusalMessage && !rollLesson.exceedsMaxRollAge && (
        <Button
          variant="secondary"
          icon="arrow-undo"
          label={t('rolls.notHeld.undo')}
          isBusy={isPending || isSuccess}
          onPress={restoreLesson}
        />
      )}
    </ScreenScrollView>
  );
}

export function PendingLessonState({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = usePermissions().can('takeAnyRoll')
    ? { label: t('approvals.title'), onPress: () => navigation.navigate('RollApprovals') }
    : {
        label: t('rolls.history'),
        onPress: () =>
          navigation.navigate('RollHistory', { slotId: lesson.slot.id, date: lesson.date }),
      };
  return (
    <ScreenScrollView>
      <EmptyState
        icon="hourglass"
        tone="info"
        title={t('sync.state.pending_approval')}
        message={t('rolls.pendingMessage')}
        action={action}
      />
    </ScreenScrollView>
  );
}
