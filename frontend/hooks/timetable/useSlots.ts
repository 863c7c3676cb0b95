import { useMemo } from 'react';

import { useOfflineStore } from '@/hooks/useOfflineStore';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, preferNewerData, type QueryState } from '@/services/api/combineQueries';
import type { TimetableSlot } from '@/services/api/generated';
import type { Download } from '@/services/offline/records';
import { getSlotListOptions, type SlotFilter } from '@/services/queries/timetable';

function useStoredSlots({
  class_id,
  teacher_member_id,
}: SlotFilter): Download<TimetableSlot[]> | undefined {
  return useOfflineStore(({ timetables, schedules }) => {
    if (class_id) return timetables[class_id];
    const schedule = teacher_member_id ? schedules[teacher_member_id] : undefined;
    return schedule && { ...schedule, data: schedule.data.slots };
  });
}

/** The slots that are on the timetable, by weekday and start time. */
export function useSlots(schoolId: string, filter: SlotFilter): QueryState<TimetableSlot[]> {
  const query = useScreenQuery(getSlotListOptions(schoolId, filter));
  const slots = preferNewerData(query, useStoredSlots(filter));
  const currentSlots = useMemo(
    () => slots.data?.filter((slot) => slot.valid_until === null),
    [slots.data],
  );
  return combineQueries([slots], currentSlots);
}
