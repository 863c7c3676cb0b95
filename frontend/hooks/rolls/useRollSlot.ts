import { useMembership } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import { getSlotOptions, type TimetableSlot } from '@/services/api/generated';
import { selectSlot } from '@/services/offline/selectors';
import { findCachedSlot } from '@/services/queries/timetable';
import type { TeacherSchedule } from '@/utils/domain/teacherSchedule';

/** Requests only a slot that is not in the member's own schedule. */
export function useRollSlot(
  slotId: string,
  schedule: QueryState<TeacherSchedule>,
): QueryState<TimetableSlot> {
  const { school_id } = useMembership();
  const ownSlot =
    schedule.data?.slots.find(({ id }) => id === slotId) ??
    schedule.data?.supervised_slots?.find(({ id }) => id === slotId) ??
    schedule.data?.substitutions.find(({ slot_id }) => slot_id === slotId)?.slot;
  const storedSlot = useOfflineStore((store) => ownSlot ?? selectSlot(store, slotId));
  const query = useScreenQuery({
    ...getSlotOptions({ path: { slot_id: slotId } }),
    enabled: !ownSlot,
  });
  return ownSlot
    ? combineQueries([schedule], ownSlot)
    : combineQueries(
        [query, schedule],
        query.data ?? findCachedSlot(school_id, slotId) ?? storedSlot,
      );
}
