import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import {
  type ListPupilsData,
  listPupilsInfiniteOptions,
  type PupilPage,
} from '@/services/api/generated';
import type { PagedQuery } from '@/services/api/pagination';

const PAGE_SIZE = 40;
const SEARCH_CACHE_TIME_MS = 2 * 60_000;

export function usePupilSearch(
  searchText: string,
  filters: ListPupilsData['query'],
): PagedQuery<PupilPage> {
  const search = useDebouncedValue(searchText.trim());
  return useScreenInfiniteQuery({
    ...listPupilsInfiniteOptions({ query: { ...filters, search, limit: PAGE_SIZE } }),
    // The results of each typed prefix would otherwise fill the stored cache.
    gcTime: search === '' ? Infinity : SEARCH_CACHE_TIME_MS,
  });
}
