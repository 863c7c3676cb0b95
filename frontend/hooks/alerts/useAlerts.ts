import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import {
  type Alert,
  type AlertPage,
  type ListAlertsData,
  listAlertsInfiniteOptions,
} from '@/services/api/generated';
import { cursorPagination, listPageItems } from '@/services/api/pagination';

const PAGE_SIZE = 30;

export interface AlertList {
  query: UseInfiniteQueryResult<InfiniteData<AlertPage>>;
  items: Alert[];
}

export function useAlerts(filters: ListAlertsData['query']): AlertList {
  const query = useScreenInfiniteQuery({
    ...listAlertsInfiniteOptions({ query: { ...filters, limit: PAGE_SIZE } }),
    ...cursorPagination,
  });
  return { query, items: listPageItems(query.data?.pages) };
}
