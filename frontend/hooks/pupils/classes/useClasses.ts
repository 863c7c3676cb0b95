import type { UseQueryResult } from '@tanstack/react-query';

import { useIsServerUnreachable } from '@/hooks/useIsOnline';
import { useSchool } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, preferNewerData, type QueryState } from '@/services/api/combineQueries';
import {
  type ClassGroup,
  type ClassRoster,
  type ClassSummary,
  getClassOptions,
  listClassSummaries,
  listClassSummariesQueryKey,
} from '@/services/api/generated';
import { getFullListOptions } from '@/services/api/pagination';
import { getClassListOptions } from '@/services/queries/pupils';
import { listEnrollmentsOn } from '@/utils/domain/groups';

export function useClasses(schoolId: string, { enabled = true } = {}): QueryState<ClassGroup[]> {
  const storedClasses = useOfflineStore(({ classLists }) => classLists[schoolId]);
  return preferNewerData(
    useScreenQuery({ ...getClassListOptions(schoolId), enabled }),
    storedClasses,
  );
}

function buildOfflineSummary(
  classGroup: ClassGroup,
  roster: ClassRoster | undefined,
  today: string,
): ClassSummary {
  return {
    ...classGroup,
    pupil_count: roster ? listEnrollmentsOn(roster, today).length : null,
    supervisors: [],
    at_risk_count: null,
    attendance_rate: null,
  };
}

export function useFetchedClassSummaries(schoolId: string): UseQueryResult<ClassSummary[]> {
  const query = { school_id: schoolId };
  return useScreenQuery(getFullListOptions(listClassSummaries, listClassSummariesQueryKey, query));
}

/** Offline and never fetched, it uses the stored classes, which have no rates or supervisors. */
export function useClassSummaries(schoolId: string): QueryState<ClassSummary[]> {
  const today = useSchoolToday(schoolId);
  const summaries = useFetchedClassSummaries(schoolId);
  const classes = useClasses(schoolId, { enabled: false });
  const rosters = useOfflineStore((store) => store.rosters);
  const isServerUnreachable = useIsServerUnreachable(summaries.error);
  if (summaries.data || !isServerUnreachable) return summaries;
  const data = classes.data?.map((classGroup) =>
    buildOfflineSummary(classGroup, rosters[classGroup.id]?.data, today),
  );
  return combineQueries([summaries, classes], data);
}

export function useClassSummary(classId: string): UseQueryResult<ClassSummary> {
  return useScreenQuery(getClassOptions({ path: { class_id: classId } }));
}

/** The name of a class of the active membership's school, once the list has loaded. */
export function useClassName(classId: string | undefined): string | undefined {
  return useClasses(useSchool().id).data?.find(({ id }) => id === classId)?.name;
}
