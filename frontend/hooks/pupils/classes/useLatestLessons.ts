import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useSlots } from '@/hooks/timetable/useSlots';
import { useMembership } from '@/hooks/useMembership';
import { useStoredSchedule } from '@/hooks/useOfflineStore';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { QueryState } from '@/services/api/combineQueries';
import type { TimetableSlot } from '@/services/api/generated';
import { findLatestLessonDate } from '@/utils/domain/lessons';
import type { Lesson } from '@/utils/domain/rolls';

interface LatestLessons {
  query: QueryState<TimetableSlot[]>;
  lessons: Lesson[];
}

/** The latest lesson of each slot of the class whose roll the member may take, newest day first. */
export function useLatestLessons(classId: string): LatestLessons {
  const { id: memberId, school_id: schoolId } = useMembership();
  const today = useSchoolToday();
  const { can } = usePermissions();
  // The offline store holds the list of each of these filters.
  const query = useSlots(
    schoolId,
    can('takeAnyRoll') ? { class_id: classId } : { teacher_member_id: memberId },
  );
  const substitutions = useStoredSchedule()?.data.substitutions ?? [];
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
