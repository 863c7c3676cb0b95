import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import {
  type Excuse,
  type ExcusePage,
  type ListExcusesData,
  listExcusesInfiniteOptions,
} from '@/services/api/generated';
import { listPageItems, type PagedQuery } from '@/services/api/pagination';

const PAGE_SIZE = 30;

interface ExcuseList {
  query: PagedQuery<ExcusePage>;
  items: Excuse[];
}

export function useExcuses(filters: ListExcusesData['query'], { enabled = true } = {}): ExcuseList {
  const query = useScreenInfiniteQuery({
    ...listExcusesInfiniteOptions({ query: { ...filters, limit: PAGE_SIZE } }),
    enabled,
  });
  return { query, items: listPageItems(query.data?.pages) };
}
