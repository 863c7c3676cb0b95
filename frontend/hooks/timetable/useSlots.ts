import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listSlots, listSlotsQueryKey, type TimetableSlot } from '@/services/api/generated';
import { createFullListQuery } from '@/services/api/pagination';

export interface SlotFilter {
  class_id?: string;
  teacher_member_id?: string;
}

/** Includes the slots that ended in the last 7 days, which still accept rolls. */
export function getSlotListOptions(
  schoolId: string,
  filter: SlotFilter = {},
): UseQueryOptions<TimetableSlot[]> {
  const query = { school_id: schoolId, include_recently_ended: true, ...filter };
  return {
    queryKey: [...listSlotsQueryKey({ query }), 'all'],
    queryFn: createFullListQuery(listSlots, query),
    meta: { isRequiredOffline: true },
  };
}

function selectCurrentSlots(slots: TimetableSlot[]): TimetableSlot[] {
  return slots.filter((slot) => slot.valid_until === null);
}

/** The slots that are on the timetable, by weekday and start time. */
export function useSlots(schoolId: string, filter: SlotFilter): UseQueryResult<TimetableSlot[]> {
  return useScreenQuery({ ...getSlotListOptions(schoolId, filter), select: selectCurrentSlots });
}
