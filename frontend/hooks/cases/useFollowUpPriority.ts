import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import {
  type FollowUpPriorityPage,
  type FollowUpFilter,
  type FollowUpGroup,
  type Gender,
  listFollowUpPriorityInfiniteOptions,
} from '@/services/api/generated';
import { cursorPagination } from '@/services/api/pagination';

const PAGE_SIZE = 30;

export interface PriorityFilters {
  school_id?: string;
  group?: FollowUpGroup;
  assignee_member_id?: string;
  follow_up?: FollowUpFilter;
  class_id?: string;
  gender?: Gender;
  level?: string;
}

export function useFollowUpPriority(
  filters: PriorityFilters,
): UseInfiniteQueryResult<InfiniteData<FollowUpPriorityPage>> {
  return useScreenInfiniteQuery({
    ...listFollowUpPriorityInfiniteOptions({ query: { ...filters, limit: PAGE_SIZE } }),
    ...cursorPagination,
  });
}
