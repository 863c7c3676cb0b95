import { useMemo } from 'react';

import { SCHEDULE_STALE_TIME_MS } from '@/hooks/rolls/sync/prefetchOfflineData';
import { getScheduleSyncOptions } from '@/hooks/rolls/sync/scheduleQuery';
import { getCalendarOptions } from '@/hooks/schools/calendar/useCalendar';
import { getSlotListOptions } from '@/hooks/timetable/useSlots';
import { getSubstitutionListOptions } from '@/hooks/timetable/useSubstitutions';
import { useMembership } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import type { TeacherSchedule } from '@/utils/domain/teacherSchedule';

/** For a member who is not a teacher, it holds the calendar and no lessons. */
export function useTeacherSchedule(): QueryState<TeacherSchedule> {
  const { id, role, school_id } = useMembership();
  const isTeacher = role === 'teacher';
  const staleTime = SCHEDULE_STALE_TIME_MS;
  // For a teacher, this query fills the three that follow.
  const scheduleSync = useScreenQuery({
    ...getScheduleSyncOptions(school_id, id),
    staleTime,
    enabled: isTeacher,
  });
  const calendar = useScreenQuery({
    ...getCalendarOptions(school_id),
    staleTime,
    enabled: !isTeacher,
  });
  const slots = useScreenQuery({
    ...getSlotListOptions(school_id, { teacher_member_id: id }),
    enabled: false,
  });
  const substitutions = useScreenQuery({
    ...getSubstitutionListOptions(school_id, { involved_member_id: id }),
    enabled: false,
  });

  const schedule = useMemo(() => {
    if (!calendar.data || (isTeacher && !(slots.data && substitutions.data))) return undefined;
    return {
      ...calendar.data,
      slots: slots.data ?? [],
      substitutions: substitutions.data?.filter((item) => item.teacher_member_id === id) ?? [],
      replacements: substitutions.data?.filter((item) => item.teacher_member_id !== id) ?? [],
    };
  }, [id, isTeacher, calendar.data, slots.data, substitutions.data]);
  return combineQueries([isTeacher ? scheduleSync : calendar], schedule);
}
