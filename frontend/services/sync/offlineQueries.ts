/** Queries that download only what has changed since their cached data. */

import { hashKey, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import {
  type ClassRollPage,
  type ClassRoster,
  getClassRoster,
  getClassRosterQueryKey,
  listClassRolls,
  listClassRollsQueryKey,
  listRecentRolls,
  listRecentRollsQueryKey,
  type RecentRollPage,
  type RollSummary,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { selectLatestRevisions } from '@/utils/domain/rolls';

const UNSYNCED_PAGE: RecentRollPage = {
  items: [],
  next_cursor: null,
  synced_at: new Date(0).toISOString(),
  is_incremental: false,
};

/** Fills a query from the response to another. */
export function cacheOfflineData<Data>({ queryKey }: UseQueryOptions<Data>, data: Data): void {
  queryClient.setQueryDefaults(queryKey, { meta: { isRequiredOffline: true } });
  queryClient.setQueryData(queryKey, data);
}

export function getRecentRollOptions(schoolId: string): UseQueryOptions<RecentRollPage> {
  const queryKey = listRecentRollsQueryKey({ query: { school_id: schoolId } });
  const getCachedPage = (): RecentRollPage | undefined => queryClient.getQueryData(queryKey);
  return {
    queryKey,
    // It takes no abort signal, so that leaving Home does not discard a response that is needed.
    async queryFn() {
      const query = { school_id: schoolId, synced_at: getCachedPage()?.synced_at };
      const { data: page } = await listRecentRolls({ query });
      const cachedRolls = page.is_incremental ? (getCachedPage()?.items ?? []) : [];
      return { ...page, items: selectLatestRevisions([...cachedRolls, ...page.items]) };
    },
    meta: { isRequiredOffline: true },
  };
}

export function isRecentRollKey(queryKey: QueryKey, schoolId: string): boolean {
  return hashKey(queryKey) === hashKey(getRecentRollOptions(schoolId).queryKey);
}

export function invalidateRecentRolls(schoolId: string): void {
  void queryClient.invalidateQueries({ queryKey: getRecentRollOptions(schoolId).queryKey });
}

/** Lets an uploaded roll reopen with its statuses even if the network fails before a refetch. */
export async function cacheSavedRoll(schoolId: string, roll: RollSummary): Promise<void> {
  const { queryKey } = getRecentRollOptions(schoolId);
  const state = queryClient.getQueryState(queryKey);
  const wasCurrent =
    state?.status === 'success' && state.fetchStatus === 'idle' && !state.isInvalidated;
  // A response in flight can predate the roll.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<RecentRollPage>(queryKey, (page = UNSYNCED_PAGE) => ({
    ...page,
    items: selectLatestRevisions([...page.items, roll]),
  }));
  // setQueryData marks the query as fresh, which would drop a refetch that was due.
  if (!wasCurrent) invalidateRecentRolls(schoolId);
}

export function getCachedRoster(classId: string): ClassRoster | undefined {
  return queryClient.getQueryData(getClassRosterQueryKey({ path: { class_id: classId } }));
}

export function getRosterOptions(classId: string): UseQueryOptions<ClassRoster> {
  const path = { class_id: classId };
  return {
    queryKey: getClassRosterQueryKey({ path }),
    queryFn: async ({ signal }) => (await getClassRoster({ path, signal })).data,
    meta: { isRequiredOffline: true },
  };
}

/** The same request replaces the class's cached roster, if that is missing or outdated. */
export function getClassRollOptions(
  classId: string,
  date: string,
): UseQueryOptions<Omit<ClassRollPage, 'roster'>> {
  const path = { class_id: classId };
  const [generatedKey] = listClassRollsQueryKey({ path, query: { date } });
  return {
    // The tags select the live events that invalidate the query.
    queryKey: [{ ...generatedKey, tags: ['Rolls', 'Rosters'] }],
    async queryFn({ signal }) {
      const query = { date, roster_version: getCachedRoster(classId)?.version };
      const { roster, ...page } = (await listClassRolls({ path, query, signal })).data;
      if (roster) cacheOfflineData(getRosterOptions(classId), roster);
      return page;
    },
  };
}
