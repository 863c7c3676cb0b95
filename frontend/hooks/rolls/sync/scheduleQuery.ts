/** One request that refreshes a teacher's cached calendar, slots and substitutions. */

import type { UseQueryOptions } from '@tanstack/react-query';

import { getCalendarOptions } from '@/hooks/schools/calendar/useCalendar';
import { getSlotListOptions } from '@/hooks/timetable/useSlots';
import { getSubstitutionListOptions } from '@/hooks/timetable/useSubstitutions';
import {
  getSchedule,
  getScheduleQueryKey,
  type Schedule,
  type VersionedSchedule,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { cacheOfflineData } from '@/services/sync/offlineQueries';

function cacheScheduleLists(schoolId: string, memberId: string, schedule: Schedule): void {
  const { terms, closures, slots, substitutions } = schedule;
  cacheOfflineData(getCalendarOptions(schoolId), { terms, closures });
  cacheOfflineData(getSlotListOptions(schoolId, { teacher_member_id: memberId }), slots);
  cacheOfflineData(
    getSubstitutionListOptions(schoolId, { involved_member_id: memberId }),
    substitutions,
  );
}

export function getScheduleSyncOptions(
  schoolId: string,
  memberId: string,
): UseQueryOptions<VersionedSchedule> {
  const queryKey = getScheduleQueryKey({ query: { school_id: schoolId } });
  return {
    queryKey,
    // Reading context.signal before the response would let a change of screen restart the request.
    async queryFn(context) {
      const cachedResponse = queryClient.getQueryData<VersionedSchedule>(queryKey);
      const query = { school_id: schoolId, version: cachedResponse?.version };
      const { data: response } = await getSchedule({ query });
      // The version keeps its own copy of the lists, since a screen can refetch each one alone.
      const schedule = response.schedule ?? cachedResponse?.schedule ?? null;
      if (schedule && !context.signal.aborted) cacheScheduleLists(schoolId, memberId, schedule);
      return { ...response, schedule };
    },
    meta: { isRequiredOffline: true },
  };
}
