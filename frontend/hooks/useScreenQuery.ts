/** Queries that fetch only while their screen is focused, to save the user's data. */

import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  type InfiniteData,
  onlineManager,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import type { Page, PagedQuery } from '@/services/api/pagination';
import { queryClient } from '@/services/api/queryClient';

export function useScreenQuery<Response, QueryError, Key extends QueryKey, Data = Response>(
  options: UseQueryOptions<Response, QueryError, Data, Key>,
): UseQueryResult<Data, QueryError> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** A refetch requests every cached page in turn, although a list opens on its first. */
function removeLaterPages(queryHash: string): void {
  const query = queryClient.getQueryCache().get<InfiniteData<unknown>>(queryHash);
  const data = query?.state.data;
  if (!data || data.pages.length === 1 || !onlineManager.isOnline()) return;
  query.setState({
    data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  });
}

/** Takes a generated `…InfiniteOptions()`, and follows each page's cursor. */
export function useScreenInfiniteQuery<
  Response extends Page<unknown>,
  QueryError,
  Key extends QueryKey,
  PageParam,
>(
  options: Omit<
    UseInfiniteQueryOptions<Response, QueryError, InfiniteData<Response>, Key, PageParam | string>,
    'select'
  >,
): PagedQuery<Response> {
  const queryHash = hashKey(options.queryKey);
  // A layout effect runs before the subscription that starts the refetch.
  useLayoutEffect(() => removeLaterPages(queryHash), [queryHash]);
  return useInfiniteQuery({
    ...options,
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    subscribed: useIsFocused(),
  });
}
