import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import {
  type FollowUpFilter,
  type FollowUpPriority,
  type FollowUpPriorityPage,
  type Gender,
  listFollowUpPriorityInfiniteOptions,
} from '@/services/api/generated';
import { cursorPagination, listPageItems } from '@/services/api/pagination';

const PAGE_SIZE = 30;

export interface PriorityFilters {
  gender?: Gender;
  follow_up?: FollowUpFilter;
}

interface PriorityList {
  query: UseInfiniteQueryResult<InfiniteData<FollowUpPriorityPage>>;
  items: FollowUpPriority[];
  totalCount: number | undefined;
  filters: PriorityFilters;
  setFilters: (filters: PriorityFilters) => void;
}

export function useFollowUpPriority(schoolId: string): PriorityList {
  const [filters, setFilters] = useState<PriorityFilters>({});
  const query = useScreenInfiniteQuery({
    ...listFollowUpPriorityInfiniteOptions({
      query: { school_id: schoolId, ...filters, limit: PAGE_SIZE },
    }),
    ...cursorPagination,
  });
  const pages = query.data?.pages ?? [];
  return {
    query,
    items: listPageItems(pages),
    totalCount: pages[0]?.total_count,
    filters,
    setFilters,
  };
}
