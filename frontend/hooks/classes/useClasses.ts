import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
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

export function useClassSummaries(schoolId: string): UseQueryResult<ClassSummary[]> {
  const query = { school_id: schoolId };
  return useScreenQuery({
    queryKey: [...listClassSummariesQueryKey({ query }), 'all'],
    queryFn: createFullListQuery(listClassSummaries, query),
  });
}

export function useClassSummary(classId: string): UseQueryResult<ClassSummary> {
  return useScreenQuery(getClassOptions({ path: { class_id: classId } }));
}

/** The name of a class of the active membership's school, once the list has loaded. */
export function useClassName(classId: string): string | undefined {
  return useClasses(useSchool().id).data?.find(({ id }) => id === classId)?.name;
}
