import type { ReactElement, ReactNode } from 'react';

import type { QueryState } from '@/services/api/combineQueries';
import { listPageItems, type Page, type PagedQuery } from '@/services/api/pagination';

import { QueryBoundary } from './QueryBoundary';
import { ScreenList, type ScreenListProps } from './ScreenContent';

interface QueryListProps<Item> extends ScreenListProps<Item> {
  query: QueryState<unknown>;
  skeleton: ReactNode;
}

/** A ScreenList inside the QueryBoundary of the query that its data comes from. */
export function QueryList<Item>({ query, skeleton, ...props }: QueryListProps<Item>): ReactElement {
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {() => <ScreenList {...props} />}
    </QueryBoundary>
  );
}

/** Lists the items of an infinite query's pages. */
export function PagedList<Item>(
  props: Omit<QueryListProps<Item>, 'data' | 'query'> & { query: PagedQuery<Page<Item>> },
): ReactElement {
  const { query } = props;
  return <QueryList {...props} data={listPageItems(query.data?.pages)} pagination={query} />;
}
