import type { UseQueryOptions } from '@tanstack/react-query';

import { type ClassGroup, listClasses, listClassesQueryKey } from '@/services/api/generated';
import { getFullListOptions } from '@/services/api/pagination';

/** The school's classes, archived ones included, without figures. */
export function getClassListOptions(schoolId: string): UseQueryOptions<ClassGroup[]> {
  return getFullListOptions(listClasses, listClassesQueryKey, { school_id: schoolId });
}
