/** Queries that download only what has changed since their cached data. */

import type { UseQueryOptions } from '@tanstack/react-query';

import {
  type ClassRoster,
  getClassRoster,
  getClassRosterQueryKey,
  listRecentRolls,
  listRecentRollsQueryKey,
  listRosterVersions,
  type RecentRollPage,
  type RollSummary,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { selectLatestRevisions } from '@/utils/rolls';

const UNSYNCED_PAGE: RecentRollPage = {
  items: [],
  next_cursor: null,
  synced_at: new Date(0).toISOString(),
  is_incremental: false,
};

export function getRecentRollOptions(schoolId: string): UseQueryOptions<RecentRollPage> {
  const queryKey = listRecentRollsQueryKey({ query: { school_id: schoolId } });
  const getCachedPage = (): RecentRollPage | undefined => queryClient.getQueryData(queryKey);
  return {
    queryKey,
    async queryFn({ signal }) {
      const query = { school_id: schoolId, synced_at: getCachedPage()?.synced_at };
      const { data: page } = await listRecentRolls({ query, signal });
      const cachedRolls = page.is_incremental ? (getCachedPage()?.items ?? []) : [];
      return { ...page, items: selectLatestRevisions([...cachedRolls, ...page.items]) };
    },
    meta: { isRequiredOffline: true },
  };
}

/** Lets an uploaded roll reopen with its statuses even if the network fails before a refetch. */
export async function cacheSavedRoll(schoolId: string, roll: RollSummary): Promise<void> {
  const { queryKey } = getRecentRollOptions(schoolId);
  // A response in flight can predate the roll.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<RecentRollPage>(queryKey, (page = UNSYNCED_PAGE) => ({
    ...page,
    items: selectLatestRevisions([...page.items, roll]),
  }));
}

export function getCachedRoster(classId: string): ClassRoster | undefined {
  return queryClient.getQueryData(getClassRosterQueryKey({ path: { class_id: classId } }));
}

export function getRosterOptions(schoolId: string, classId: string): UseQueryOptions<ClassRoster> {
  const path = { class_id: classId };
  return {
    queryKey: getClassRosterQueryKey({ path }),
    async queryFn({ signal }) {
      const cachedRoster = getCachedRoster(classId);
      if (cachedRoster) {
        const query = { school_id: schoolId, class_id: classId };
        const { data: versions } = await listRosterVersions({ query, signal });
        if (versions.items[0]?.version === cachedRoster.version) return cachedRoster;
      }
      return (await getClassRoster({ path, signal })).data;
    },
    meta: { isRequiredOffline: true },
  };
}
