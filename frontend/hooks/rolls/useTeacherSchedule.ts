import { useMemo } from 'react';

import { useMembership } from '@/hooks/useMembership';
import { useDownloadState, useStoredSchedule } from '@/hooks/useOfflineStore';
import type { QueryState } from '@/services/api/combineQueries';
import type { TeacherSchedule } from '@/utils/domain/teacherSchedule';

/** For a member who teaches no lessons, it holds only the calendar. */
export function useTeacherSchedule(): QueryState<TeacherSchedule> {
  const { id } = useMembership();
  const schedule = useStoredSchedule()?.data;
  const teacherSchedule = useMemo(
    () =>
      schedule && {
        ...schedule,
        substitutions: schedule.substitutions.filter((item) => item.teacher_member_id === id),
        replacements: schedule.substitutions.filter((item) => item.teacher_member_id !== id),
      },
    [id, schedule],
  );
  return useDownloadState(teacherSchedule);
}
