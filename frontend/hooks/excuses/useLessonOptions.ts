import type { UseQueryResult } from '@tanstack/react-query';

import { useAbsencesOnDate } from '@/hooks/reports/history/usePupilAbsences';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { Pupil, TimetableSlot } from '@/services/api/generated';
import { getSlotListOptions } from '@/services/queries/timetable';
import { getLessonStatus } from '@/utils/domain/absenceDays';
import { hasLessonOn } from '@/utils/domain/lessons';

interface LessonOption extends Pick<TimetableSlot, 'id' | 'subject' | 'start' | 'end'> {
  /** Undefined unless the pupil was absent or late. */
  status?: ReturnType<typeof getLessonStatus>;
}

interface LessonOptions {
  query: UseQueryResult<TimetableSlot[]>;
  lessons: LessonOption[];
}

/** The pupil's lessons on date, and those that they missed in a former slot or class. */
export function useLessonOptions(pupil: Pupil, date: string): LessonOptions {
  const query = useScreenQuery(
    getSlotListOptions(pupil.school_id, { class_id: pupil.class_id, pupil_id: pupil.id }),
  );
  const absences = useAbsencesOnDate(pupil.id, date).data?.items ?? [];

  const missedLessons = absences.map((absence) => ({
    ...absence,
    id: absence.slot_id,
    status: getLessonStatus(absence),
  }));
  const otherLessons = (query.data ?? []).filter(
    (slot) => hasLessonOn(slot, date, []) && !missedLessons.some(({ id }) => id === slot.id),
  );
  const lessons = [...missedLessons, ...otherLessons];
  return {
    query,
    lessons: lessons.sort((first, second) => first.start.localeCompare(second.start)),
  };
}
