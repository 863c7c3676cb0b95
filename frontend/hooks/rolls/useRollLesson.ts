import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSlotListOptions } from '@/hooks/timetable/useSlots';
import { useMembership } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type CalendarPeriod, getSlotOptions, type TimetableSlot } from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { useRollQueueStore } from '@/stores/rollQueueStore';
import { addDays } from '@/utils/dates';
import { findLatestLessonDate } from '@/utils/lessons';
import { getDateRefusalMessage } from '@/utils/rollAccess';
import { getEarliestTeacherRollDate, getLessonKey, type Lesson } from '@/utils/rolls';

import { combineQueries, type CombinedQuery } from './combineQueries';
import { useTeacherSchedule } from './useTeacherSchedule';

export interface RollLesson {
  lesson: Lesson;
  closures: CalendarPeriod[];
  /** Why the member cannot submit this roll. */
  refusalMessage?: string;
}

/** Searches the cached timetables, then the queue, which outlasts a slot that has ended. */
function findStoredSlot(schoolId: string, slotId: string): TimetableSlot | undefined {
  const { queryKey } = getSlotListOptions(schoolId);
  const { submissions, drafts } = useRollQueueStore.getState();
  return [
    ...queryClient
      .getQueriesData<TimetableSlot[]>({ queryKey })
      .flatMap(([, slots]) => slots ?? []),
    ...[...submissions, ...Object.values(drafts)].map(({ slot }) => slot),
  ].find(({ id }) => id === slotId);
}

/** Without requestedDate, the lesson is the slot's latest as of the screen's opening. */
export function useRollLesson(slotId: string, requestedDate?: string): CombinedQuery<RollLesson> {
  const { t } = useTranslation();
  const member = useMembership();
  const today = useSchoolToday();
  const [openingDate] = useState(today);
  const scheduleQuery = useTeacherSchedule();
  const schedule = scheduleQuery.data;
  const substitutions = schedule?.substitutions.filter(({ slot_id }) => slot_id === slotId) ?? [];
  const ownSlot = schedule?.slots.find(({ id }) => id === slotId) ?? substitutions[0]?.slot;
  const slotQuery = useScreenQuery({
    ...getSlotOptions({ path: { slot_id: slotId } }),
    enabled: !ownSlot,
  });
  const slot = ownSlot ?? slotQuery.data ?? findStoredSlot(member.school_id, slotId);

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

  const isTeacher = member.role === 'teacher';
  // Marks that were made in time can still be submitted; they then await approval.
  const isTooOld = useRollQueueStore(
    ({ drafts }) =>
      isTeacher &&
      lesson !== undefined &&
      lesson.date < getEarliestTeacherRollDate(today) &&
      !(getLessonKey(lesson) in drafts),
  );

  const queries = ownSlot ? [scheduleQuery] : [slotQuery, scheduleQuery];
  if (!lesson || !schedule) return combineQueries<RollLesson>(queries, undefined);

  const isOtherTeachersLesson =
    isTeacher &&
    lesson.slot.teacher_member_id !== member.id &&
    !substitutions.some(({ date }) => date === lesson.date);
  let refusalMessage = getDateRefusalMessage(lesson, today, schedule.closures);
  if (isOtherTeachersLesson) refusalMessage = t('rolls.otherTeacher');
  if (isTooOld) refusalMessage ??= t('rolls.tooOld');
  return combineQueries(queries, { lesson, closures: schedule.closures, refusalMessage });
}
