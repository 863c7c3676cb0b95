import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useSlotHistory } from '@/hooks/timetable/useSlots';
import { useMembership } from '@/hooks/useMembership';
import { useStoredSchedule } from '@/hooks/useOfflineStore';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { QueryState } from '@/services/api/combineQueries';
import type { TimetableSlot } from '@/services/api/generated';
import { isOfLesson, type Lesson } from '@/utils/domain/rolls';
import { listLatestLessons, listVersionLessons } from '@/utils/domain/slotVersions';

interface LatestLessons {
  query: QueryState<TimetableSlot[]>;
  lessons: Lesson[];
}

/**
 * The class's lessons whose roll the member may take, newest day first: those on selectedDate, or
 * by default the latest of each slot.
 */
export function useLatestLessons(classId: string, selectedDate?: string): LatestLessons {
  const { id: memberId, school_id: schoolId } = useMembership();
  const today = useSchoolToday();
  const { can } = usePermissions();
  // The offline store holds the list of each of these filters.
  const query = useSlotHistory(
    schoolId,
    can('takeClassRolls', classId) ? { class_id: classId } : { teacher_member_id: memberId },
  );
  const substitutions = useStoredSchedule()?.data.substitutions ?? [];
  const closures = useCalendar(schoolId).data?.closures ?? [];

  const slots = query.data ?? [];
  const slotLessons = selectedDate
    ? listVersionLessons(slots, selectedDate, selectedDate, closures)
    : listLatestLessons(slots, today, closures);
  const ownSubstitutions = substitutions.filter(
    (item) =>
      item.teacher_member_id === memberId &&
      item.date === (selectedDate ?? item.date) &&
      !slotLessons.some((lesson) => isOfLesson(item, lesson)),
  );
  const lessons = [...slotLessons, ...ownSubstitutions]
    .filter(({ slot, date }) => slot.class_id === classId && date <= today)
    .sort(
      (first, second) =>
        second.date.localeCompare(first.date) || first.slot.start.localeCompare(second.slot.start),
    );
  return { query, lessons };
}
