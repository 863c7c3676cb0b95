import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueryState } from '@/services/api/combineQueries';
import type { Schedule } from '@/services/api/generated';
import { type OfflineStore, offlineStore } from '@/services/offline/offlineStore';
import type { Download } from '@/services/offline/records';
import { refreshOfflineData } from '@/services/offline/syncScheduler';

import { useMembership } from './useMembership';

/** Re-renders when the selected value, or one of its items, changes. */
export function useOfflineStore<Value>(selector: (store: OfflineStore) => Value): Value {
  return useStore(offlineStore, useShallow(selector));
}

/** The state of the active school's downloads, for a QueryBoundary around data derived from them. */
export function useDownloadState<Data>(data: Data | undefined): QueryState<Data> {
  const { school_id } = useMembership();
  const error = useOfflineStore(({ downloadErrors }) => downloadErrors[school_id]);
  const dataUpdatedAt = useOfflineStore(({ savedRolls }) => savedRolls[school_id]?.updatedAt ?? 0);
  return { data, dataUpdatedAt, error, refetch: refreshOfflineData };
}

/** The active membership's calendar and own lessons. */
export function useStoredSchedule(): Download<Schedule> | undefined {
  const { id } = useMembership();
  return useOfflineStore(({ schedules }) => schedules[id]);
}
