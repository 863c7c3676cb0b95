import { useOfflineStore } from '@/hooks/useOfflineStore';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { QueryState } from '@/services/api/combineQueries';
import { getPupilTimelineQueryKey, type PupilTimeline } from '@/services/api/generated';
import { getOpenSession } from '@/services/offline/offlineStore';
import { downloadTimeline } from '@/services/offline/timelines';

/** The query only refreshes the offline store, so that the phone holds one copy of the notes. */
export function usePupilTimeline(pupilId: string): QueryState<PupilTimeline> {
  const storedCopy = useOfflineStore(({ timelines }) => timelines[pupilId]);
  const { error, refetch } = useScreenQuery({
    queryKey: getPupilTimelineQueryKey({ path: { pupil_id: pupilId } }),
    queryFn: ({ signal }) => downloadTimeline(getOpenSession(), pupilId, signal).then(() => null),
    staleTime: 0,
  });
  return { data: storedCopy?.data, dataUpdatedAt: storedCopy?.updatedAt ?? 0, error, refetch };
}
