/** Queries that fetch only while their screen is focused, to save the user's data. */

import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

export function useScreenQuery<Response, QueryError, Key extends QueryKey, Data = Response>(
  options: UseQueryOptions<Response, QueryError, Data, Key>,
): UseQueryResult<Data, QueryError> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

export function useScreenInfiniteQuery<Response, QueryError, Key extends QueryKey, PageParam>(
  options: Omit<
    UseInfiniteQueryOptions<Response, QueryError, InfiniteData<Response>, Key, PageParam>,
    'select'
  >,
): UseInfiniteQueryResult<InfiniteData<Response>, QueryError> {
  return useInfiniteQuery({ ...options, subscribed: useIsFocused() });
}
