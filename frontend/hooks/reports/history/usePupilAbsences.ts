import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/useScreenQuery';
import {
  listPupilAbsencesInfiniteOptions,
  listPupilAbsencesOptions,
  type PupilAbsencePage,
} from '@/services/api/generated';
import { listPageItems, type PagedQuery } from '@/services/api/pagination';
import { type AbsenceDay, groupAbsencesByDay } from '@/utils/domain/absenceDays';

const PAGE_SIZE = 100;

interface AbsenceDayList {
  query: PagedQuery<PupilAbsencePage>;
  items: AbsenceDay[];
}

export function useAbsenceDays(pupilId: string): AbsenceDayList {
  const query = useScreenInfiniteQuery(
    listPupilAbsencesInfiniteOptions({
      path: { pupil_id: pupilId },
      query: { limit: PAGE_SIZE },
    }),
  );
  const { data, hasNextPage } = query;
  const items = useMemo(() => {
    const loadedDays = groupAbsencesByDay(listPageItems(data?.pages));
    // The next page can hold more lessons of the last loaded day.
    return hasNextPage ? loadedDays.slice(0, -1) : loadedDays;
  }, [data, hasNextPage]);
  return { query, items };
}

export function useAbsencesOnDate(
  pupilId: string,
  date: string,
  { enabled = true } = {},
): UseQueryResult<PupilAbsencePage> {
  return useScreenQuery({
    ...listPupilAbsencesOptions({ path: { pupil_id: pupilId }, query: { date } }),
    enabled,
  });
}
