import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type CalendarPeriod,
  listClosures,
  listTerms,
  listTermsQueryKey,
} from '@/services/api/generated';
import { createFullListQuery } from '@/services/api/pagination';

/** Both lists are ordered by start date. */
export interface SchoolCalendar {
  terms: CalendarPeriod[];
  closures: CalendarPeriod[];
}

export type CalendarPeriodKind = keyof SchoolCalendar;

export function getCalendarOptions(schoolId: string): UseQueryOptions<SchoolCalendar> {
  const query = { school_id: schoolId };
  return {
    queryKey: [...listTermsQueryKey({ query }), 'withClosures'],
    async queryFn(context) {
      const [terms, closures] = await Promise.all([
        createFullListQuery(listTerms, query)(context),
        createFullListQuery(listClosures, query)(context),
      ]);
      return { terms, closures };
    },
    meta: { isRequiredOffline: true },
  };
}

export function useCalendar(schoolId: string): UseQueryResult<SchoolCalendar> {
  return useScreenQuery(getCalendarOptions(schoolId));
}
