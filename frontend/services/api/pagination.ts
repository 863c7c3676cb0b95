import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryResult,
  UseQueryOptions,
} from '@tanstack/react-query';

import type { Options } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

interface PageParameters {
  cursor?: string | null;
  limit?: number;
}

/** The default `limit` of a list that loads as it scrolls. */
export const PAGE_SIZE = 50;

export type PagedQuery<Response> = UseInfiniteQueryResult<InfiniteData<Response>, unknown>;

export function listPageItems<Item>(pages: Page<Item>[] = []): Item[] {
  return pages.flatMap(({ items }) => items);
}

export type RequestOptions = Pick<Options, 'auth' | 'baseURL' | 'signal'>;

type PageFetcher<Filters, Item> = (
  options: RequestOptions & { query: Filters & PageParameters },
) => Promise<{ data: Page<Item> }>;

export async function fetchFullList<Filters extends object, Item>(
  fetchPage: PageFetcher<NoInfer<Filters>, Item>,
  filters: Filters,
  options: RequestOptions,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const query: Filters & PageParameters = { ...filters, cursor, limit: limits.max_page_size };
    const { data: page } = await fetchPage({ ...options, query });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor !== null);
  return items;
}

/** The options of a query for every page of a list that a screen needs whole. */
export function getFullListOptions<Filters extends object, Item>(
  fetchPage: PageFetcher<NoInfer<Filters>, Item>,
  getQueryKey: (options: { query: NoInfer<Filters> }) => QueryKey,
  filters: Filters,
): UseQueryOptions<Item[]> {
  return {
    queryKey: [...getQueryKey({ query: filters }), 'all'],
    queryFn: ({ signal }) => fetchFullList(fetchPage, filters, { signal }),
  };
}
