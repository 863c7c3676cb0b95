import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import {
  type Alert,
  type AlertPage,
  type ListAlertsData,
  listAlertsInfiniteOptions,
} from '@/services/api/generated';
import { listPageItems, type PagedQuery } from '@/services/api/pagination';

const PAGE_SIZE = 30;

export function useAlerts(filters: ListAlertsData['query']): {
  query: PagedQuery<AlertPage>;
  items: Alert[];
} {
  const query = useScreenInfiniteQuery(
    listAlertsInfiniteOptions({ query: { ...filters, limit: PAGE_SIZE } }),
  );
  return { query, items: listPageItems(query.data?.pages) };
}
