import type { UseQueryOptions } from '@tanstack/react-query';

import {
  type CalendarPeriod,
  type Closure,
  listClosures,
  listTerms,
  listTermsQueryKey,
} from '@/services/api/generated';
import { fetchFullList, type RequestOptions } from '@/services/api/pagination';

/** Both lists are ordered by start date. */
export interface SchoolCalendar {
  terms: CalendarPeriod[];
  closures: Closure[];
}

export async function fetchCalendar(
  schoolId: string,
  options: RequestOptions,
): Promise<SchoolCalendar> {
  const [terms, closures] = await Promise.all([
    fetchFullList(listTerms, { school_id: schoolId }, options),
    fetchFullList(listClosures, { school_id: schoolId }, options),
  ]);
  return { terms, closures };
}

export function getCalendarOptions(schoolId: string): UseQueryOptions<SchoolCalendar> {
  return {
    queryKey: [...listTermsQueryKey({ query: { school_id: schoolId } }), 'withClosures'],
    queryFn: ({ signal }) => fetchCalendar(schoolId, { signal }),
  };
}
