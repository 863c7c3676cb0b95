import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { QueryState } from '@/services/api/combineQueries';
import type { Closure } from '@/services/api/generated';
import { selectSubmissions } from '@/services/offline/selectors';
import { addDays } from '@/utils/domain/dates';
import { findLatestLessonDate } from '@/utils/domain/lessons';
import { getDateRefusalMessage } from '@/utils/domain/rollAccess';
import {
  getEarliestTeacherRollDate,
  getLessonKey,
  isOfLesson,
  type Lesson,
} from '@/utils/domain/rolls';
import { findUnsavedSubmission } from '@/utils/domain/submissions';

import { useRollSlot } from './useRollSlot';
import { useTeacherSchedule } from './useTeacherSchedule';

export interface RollLesson {
  lesson: Lesson;
  closures: Closure[];
  /** True when only an admin can still change the roll without approval. */
  exceedsMaxRollAge: boolean;
  isOtherTeachersLesson: boolean;
  /** The member started the roll before losing the lesson, and can still submit it. */
  hasReassignedDraft: boolean;
  /** Why the member cannot submit this roll. */
  refusalMessage?: string;
}

function isReplacedLesson({ slot, date }: Lesson): boolean {
  return Boolean(slot.successor_id) && date > (slot.valid_until ?? date);
}

/** Without requestedDate, the lesson is the slot's latest as of the screen's opening. */
export function useRollLesson(slotId: string, requestedDate?: string): QueryState<RollLesson> {
  const { t } = useTranslation();
  const member = useMembership();
  const today = useSchoolToday();
  const [openingDate] = useState(today);
  const scheduleQuery = useTeacherSchedule();
  const schedule = scheduleQuery.data;
  const slotQuery = useRollSlot(slotId, scheduleQuery);
  const slot = slotQuery.data;

  const lesson = useMemo(() => {
    if (!slot || !schedule) return undefined;
    // A successor slot has no past lesson until its first week.
    const date =
      requestedDate ??
      findLatestLessonDate(slot, openingDate, schedule.closures) ??
      findLatestLessonDate(slot, addDays(openingDate, 7), []) ??
      openingDate;
    return { slot, date };
  }, [slot, schedule, requestedDate, openingDate]);

  const { can } = usePermissions();
  const exceedsMaxRollAge =
    !can('takeAnyRoll') && lesson !== undefined && lesson.date < getEarliestTeacherRollDate(today);
  // Marks that were made in time can still be corrected and submitted; they then await approval.
  const hasUnsavedMarks = useOfflineStore(
    (store) =>
      exceedsMaxRollAge &&
      (getLessonKey(lesson) in store.drafts ||
        findUnsavedSubmission(selectSubmissions(store), lesson) !== undefined),
  );
  const isOtherTeachersLesson =
    lesson !== undefined &&
    !can('takeClassRolls', lesson.slot.class_id) &&
    lesson.slot.teacher_member_id !== member.id &&
    !schedule?.substitutions.some((substitution) => isOfLesson(substitution, lesson));
  const hasReassignedDraft = useOfflineStore(
    ({ drafts }) =>
      lesson !== undefined &&
      (isOtherTeachersLesson || isReplacedLesson(lesson)) &&
      getLessonKey(lesson) in drafts,
  );

  if (!lesson || !schedule) return { ...slotQuery, data: undefined };

  let refusalMessage = getDateRefusalMessage(lesson, today, schedule.closures);
  if (isOtherTeachersLesson) refusalMessage = t('rolls.otherTeacher');
  if (exceedsMaxRollAge && !hasUnsavedMarks) refusalMessage ??= t('rolls.tooOld');
  return {
    ...slotQuery,
    data: {
      lesson,
      closures: schedule.closures,
      exceedsMaxRollAge,
      isOtherTeachersLesson,
      hasReassignedDraft,
      refusalMessage: hasReassignedDraft ? undefined : refusalMessage,
    },
  };
}
