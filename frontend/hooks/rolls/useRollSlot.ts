import { getSlotListOptions } from '@/hooks/timetable/useSlots';
import { useMembership } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import { getSlotOptions, type TimetableSlot } from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { useRollQueueStore } from '@/stores/rollQueueStore';
import type { TeacherSchedule } from '@/utils/domain/teacherSchedule';

/** Searches the cached timetables, then the queue, which outlasts a slot that has ended. */
function findStoredSlot(schoolId: string, slotId: string): TimetableSlot | undefined {
  const { queryKey } = getSlotListOptions(schoolId);
  const { submissions, drafts } = useRollQueueStore.getState();
  return [
    ...queryClient
      .getQueriesData<TimetableSlot[]>({ queryKey })
      .flatMap(([, slots]) => slots ?? []),
    ...[...submissions, ...Object.values(drafts)].map(({ slot }) => slot),
  ].find(({ id }) => id === slotId);
}

/** Requests only a slot that is not in the member's own schedule. */
export function useRollSlot(
  slotId: string,
  schedule: QueryState<TeacherSchedule>,
): QueryState<TimetableSlot> {
  const { school_id } = useMembership();
  const ownSlot =
    schedule.data?.slots.find(({ id }) => id === slotId) ??
    schedule.data?.substitutions.find(({ slot_id }) => slot_id === slotId)?.slot;
  const query = useScreenQuery({
    ...getSlotOptions({ path: { slot_id: slotId } }),
    enabled: !ownSlot,
  });
  return ownSlot
    ? combineQueries([schedule], ownSlot)
    : combineQueries([query, schedule], query.data ?? findStoredSlot(school_id, slotId));
}
