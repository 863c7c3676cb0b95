import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { useIsServerUnreachable } from '@/hooks/useIsOnline';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type QueryState, combineQueries } from '@/services/api/combineQueries';
import {
  type ClassGroup,
  type ClassSummary,
  getClassOptions,
  listClasses,
  listClassesQueryKey,
  listClassSummaries,
  listClassSummariesQueryKey,
} from '@/services/api/generated';
import { createFullListQuery } from '@/services/api/pagination';
import { getCachedRoster } from '@/services/sync/offlineQueries';
import { listEnrollmentsOn } from '@/utils/domain/rollPupils';

/** The school's classes, archived ones included, without figures. */
export function getClassListOptions(schoolId: string): UseQueryOptions<ClassGroup[]> {
  const query = { school_id: schoolId };
  return {
    queryKey: [...listClassesQueryKey({ query }), 'all'],
    queryFn: createFullListQuery(listClasses, query),
    meta: { isRequiredOffline: true },
  };
}

export function useClasses(schoolId: string): UseQueryResult<ClassGroup[]> {
  return useScreenQuery(getClassListOptions(schoolId));
}

function buildOfflineSummary(classGroup: ClassGroup, today: string): ClassSummary {
  const roster = getCachedRoster(classGroup.id);
  return {
    ...classGroup,
    pupil_count: roster ? listEnrollmentsOn(roster, today).length : null,
    at_risk_count: null,
    attendance_rate: null,
  };
}

/** Offline and never fetched, it falls back on the prefetched classes, which have no rates. */
export function useClassSummaries(schoolId: string): QueryState<ClassSummary[]> {
  const query = { school_id: schoolId };
  const today = useSchoolToday(schoolId);
  const summaries = useScreenQuery({
    queryKey: [...listClassSummariesQueryKey({ query }), 'all'],
    queryFn: createFullListQuery(listClassSummaries, query),
  });
  const classes = useScreenQuery({ ...getClassListOptions(schoolId), enabled: false });
  const isServerUnreachable = useIsServerUnreachable(summaries.error);
  if (summaries.data || !isServerUnreachable) return summaries;
  return combineQueries(
    [summaries, classes],
    classes.data?.map((classGroup) => buildOfflineSummary(classGroup, today)),
  );
}

export function useClassSummary(classId: string): UseQueryResult<ClassSummary> {
  return useScreenQuery(getClassOptions({ path: { class_id: classId } }));
}

/** The name of a class of the active membership's school, once the list has loaded. */
export function useClassName(classId: string): string | undefined {
  return useClasses(useSchool().id).data?.find(({ id }) => id === classId)?.name;
}
