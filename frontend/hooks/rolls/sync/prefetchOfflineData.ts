/** Downloads what a member needs to take any of their rolls offline. */

import type { UseQueryOptions } from '@tanstack/react-query';

import { getClassListOptions } from '@/hooks/pupils/classes/useClasses';
import { getCalendarOptions } from '@/hooks/schools/calendar/useCalendar';
import { getSlotListOptions } from '@/hooks/timetable/useSlots';
import {
  listRosterVersionsOptions,
  type Membership,
  type TimetableSlot,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import {
  cacheOfflineData,
  getCachedRoster,
  getRecentRollOptions,
  getRosterOptions,
} from '@/services/sync/offlineQueries';
import { hasPermission } from '@/utils/domain/permissions';

import { getScheduleSyncOptions } from './scheduleQuery';

const HOUR_MS = 3_600_000;
/** A live event or a restart of the app makes the data stale sooner. */
export const SCHEDULE_STALE_TIME_MS = 3 * HOUR_MS;
const CLASS_TIMETABLE_MAX_AGE_MS = 24 * HOUR_MS;

function prefetchSchedule<Data>(options: UseQueryOptions<Data>): Promise<void> {
  return queryClient.prefetchQuery({ ...options, staleTime: SCHEDULE_STALE_TIME_MS });
}

/** Fetches the rosters that changed, deletes those of lost classes, and returns the class ids. */
async function syncRosters(schoolId: string, staleTime: number): Promise<string[]> {
  const options = listRosterVersionsOptions({ query: { school_id: schoolId } });
  const previousVersions = queryClient.getQueryData(options.queryKey)?.items ?? [];
  const { items: versions } = await queryClient.fetchQuery({
    ...options,
    staleTime,
    meta: { isRequiredOffline: true },
  });
  const classIds = versions.map(({ class_id }) => class_id);

  for (const { class_id } of previousVersions) {
    if (classIds.includes(class_id)) continue;
    queryClient.removeQueries({ queryKey: getRosterOptions(class_id).queryKey });
  }
  // In sequence: on a slow network, 50 parallel requests would all time out.
  for (const { class_id, version } of versions) {
    if (getCachedRoster(class_id)?.version === version) continue;
    await queryClient.fetchQuery({ ...getRosterOptions(class_id), staleTime: 0 });
  }
  return classIds;
}

/** By age alone: each of an admin's saves invalidates every query, and these are the largest. */
async function prefetchClassTimetables(schoolId: string, classIds: string[]): Promise<void> {
  const getOptions = (classId: string): UseQueryOptions<TimetableSlot[]> =>
    getSlotListOptions(schoolId, { class_id: classId });
  const isOutdated = (classId: string): boolean =>
    Date.now() - (queryClient.getQueryState(getOptions(classId).queryKey)?.dataUpdatedAt ?? 0) >
    CLASS_TIMETABLE_MAX_AGE_MS;
  if (!classIds.some(isOutdated)) return;

  // One list replaces a request for each class. Only its parts stay in the cache.
  const slots = await queryClient.fetchQuery({ ...getSlotListOptions(schoolId), staleTime: 0 });
  queryClient.removeQueries({ queryKey: getSlotListOptions(schoolId).queryKey, exact: true });
  for (const classId of classIds.filter(isOutdated)) {
    const classSlots = slots.filter(({ class_id }) => class_id === classId);
    cacheOfflineData(getOptions(classId), classSlots);
  }
}

/** Sends no request for fresh data. staleTime applies to the rosters and rolls. */
export async function prefetchOfflineData(
  { id, role, school_id }: Membership,
  staleTime: number,
): Promise<void> {
  if (!hasPermission({ role }, 'takeRoll')) return;

  const [classIds] = await Promise.all([
    syncRosters(school_id, staleTime),
    queryClient.prefetchQuery({ ...getRecentRollOptions(school_id), staleTime }),
    ...(role === 'teacher'
      ? [prefetchSchedule(getScheduleSyncOptions(school_id, id))]
      : [
          prefetchSchedule(getCalendarOptions(school_id)),
          prefetchSchedule(getClassListOptions(school_id)),
        ]),
  ]);
  if (role === 'admin') await prefetchClassTimetables(school_id, classIds);
}
