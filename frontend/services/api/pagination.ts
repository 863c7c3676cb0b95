import type { QueryFunctionContext, QueryKey } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

interface PageParameters {
  cursor?: string | null;
  limit?: number;
}

const MAX_PAGE_SIZE = 1000;

/** Spread after a generated `…InfiniteOptions()`. */
export const cursorPagination = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>): string | null => page.next_cursor,
};

export function listPageItems<Item>(pages: Page<Item>[] = []): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Returns a query function that fetches every page of a list that a screen needs whole. */
export function createFullListQuery<Filters extends object, Item>(
  fetchPage: (options: {
    query: Filters & PageParameters;
    signal: AbortSignal;
  }) => Promise<{ data: Page<Item> }>,
  filters: Filters,
): (context: QueryFunctionContext<QueryKey>) => Promise<Item[]> {
  return async ({ signal }) => {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const query: Filters & PageParameters = { ...filters, cursor, limit: MAX_PAGE_SIZE };
      const { data: page } = await fetchPage({ query, signal });
      items.push(...page.items);
      cursor = page.next_cursor;
    } while (cursor !== null);
    return items;
  };
}
