import type { UseQueryResult } from '@tanstack/react-query';

import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useSlots } from '@/hooks/timetable/useSlots';
import { getSubstitutionListOptions } from '@/hooks/timetable/useSubstitutions';
import { useMembership } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { TimetableSlot } from '@/services/api/generated';
import { findLatestLessonDate } from '@/utils/domain/lessons';
import type { Lesson } from '@/utils/domain/rolls';

interface LatestLessons {
  query: UseQueryResult<TimetableSlot[]>;
  lessons: Lesson[];
}

/** The latest lesson of each slot of the class whose roll the member may take, newest day first. */
export function useLatestLessons(classId: string): LatestLessons {
  const { id: memberId, role, school_id: schoolId } = useMembership();
  const today = useSchoolToday();
  const isTeacher = role === 'teacher';
  // A teacher's lists under these filters are prefetched, so they are available offline.
  const query = useSlots(
    schoolId,
    isTeacher ? { teacher_member_id: memberId } : { class_id: classId },
  );
  const { data: substitutions = [] } = useScreenQuery({
    ...getSubstitutionListOptions(schoolId, { involved_member_id: memberId }),
    enabled: isTeacher,
  });
  const closures = useCalendar(schoolId).data?.closures ?? [];

  const slotLessons = (query.data ?? []).flatMap((slot) => {
    const date = findLatestLessonDate(slot, today, closures);
    return date ? [{ slot, date }] : [];
  });
  const ownSubstitutions = substitutions.filter((item) => item.teacher_member_id === memberId);
  const lessons = [...slotLessons, ...ownSubstitutions]
    .filter(({ slot, date }) => slot.class_id === classId && date <= today)
    .sort(
      (first, second) =>
        second.date.localeCompare(first.date) || first.slot.start.localeCompare(second.slot.start),
    );
  return { query, lessons };
}
