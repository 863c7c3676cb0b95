import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/ui';
import { useHasDraft } from '@/hooks/rolls/useHasDraft';
import type { HomeLesson } from '@/utils/domain/teacherHome';
import { formatRoom, formatStatusCounts, formatSubject } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

import { LessonTimes } from './LessonTimes';
import { SubmissionBadge } from './sync/SubmissionStates';

interface LessonRowProps {
  lesson: HomeLesson;
  /** For a list of one class: the subject and the teacher replace the class and the room. */
  showsTeacher?: boolean;
  /** Undefined for a lesson on a future date, which has no roll yet. */
  onPress?: () => void;
}

function RollBadge({ lesson }: { lesson: HomeLesson }): ReactElement {
  const { t } = useTranslation();
  const hasDraft = useHasDraft(lesson);
  if (lesson.submissionState) return <SubmissionBadge state={lesson.submissionState} />;
  if (lesson.cancellationReason) {
    return <Badge label={t('rolls.notHeld.badge')} icon="remove-circle" tone="muted" />;
  }
  if (hasDraft && !lesson.statuses) return <SubmissionBadge state="draft" />;
  return lesson.statuses ? (
    <Badge label={t('rolls.home.done')} icon="checkmark-circle" tone="success" />
  ) : (
    <Badge label={t('rolls.home.pending')} tone={lesson.isMissing ? 'warning' : 'muted'} />
  );
}

export function LessonRow({ lesson, showsTeacher, onPress }: LessonRowProps): ReactElement {
  const { t } = useTranslation();
  const { slot, statuses, cancellationReason, isSubstitution, replacement } = lesson;
  const hasDraft = useHasDraft(lesson);
  const roomOrSubject = slot.room
    ? formatRoom(slot.room)
    : formatSubject({ ...slot, group_name: null });
  const description = showsTeacher ? slot.teacher_name : roomOrSubject;
  const details = statuses ? formatStatusCounts(statuses) : description;
  const replacementLabel =
    replacement &&
    t('rolls.home.replacement', { name: replacement.teacher_name ?? t('common.formerMember') });
  return (
    <ListRow
      isOutlined
      title={showsTeacher ? formatSubject(slot) : joinDetails(slot.class_name, slot.group_name)}
      subtitle={joinDetails(
        isSubstitution && t('rolls.home.substitution'),
        replacementLabel,
        cancellationReason ? t(`rolls.notHeld.reason.${cancellationReason}`) : details,
        statuses && hasDraft && t('rolls.home.unsentChanges'),
      )}
      leading={<LessonTimes start={slot.start} end={slot.end} />}
      badge={onPress && <RollBadge lesson={lesson} />}
      onPress={onPress}
    />
  );
}
