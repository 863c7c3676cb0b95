import type { UseQueryOptions } from '@tanstack/react-query';

import {
  listPupilGroups,
  listPupilGroupsQueryKey,
  listSlots,
  listSlotsQueryKey,
  listSubstitutions,
  listSubstitutionsQueryKey,
  type PupilGroup,
  type Substitution,
  type TimetableSlot,
} from '@/services/api/generated';
import { getFullListOptions } from '@/services/api/pagination';
import { queryClient } from '@/services/api/queryClient';

export interface SlotFilter {
  class_id?: string;
  teacher_member_id?: string;
  /** Omits the lessons of the groups that the pupil is not in. */
  pupil_id?: string;
}

/** Includes the slots that ended in the last 7 days, which still accept rolls. */
export function getSlotListOptions(
  schoolId: string,
  filter: SlotFilter & { include_ended?: boolean } = {},
): UseQueryOptions<TimetableSlot[]> {
  const query = { school_id: schoolId, include_recently_ended: true, ...filter };
  return getFullListOptions(listSlots, listSlotsQueryKey, query);
}

/** The slot's substitutions of the last 7 days and the future ones, by date. Staff only. */
export function getSubstitutionListOptions(slot: TimetableSlot): UseQueryOptions<Substitution[]> {
  const query = { school_id: slot.school_id, slot_id: slot.id, recent: true };
  return getFullListOptions(listSubstitutions, listSubstitutionsQueryKey, query);
}

export function getGroupListOptions(classId: string): UseQueryOptions<PupilGroup[]> {
  return getFullListOptions(listPupilGroups, listPupilGroupsQueryKey, { class_id: classId });
}

/** Searches the timetables that the user has opened. */
export function findCachedSlot(schoolId: string, slotId: string): TimetableSlot | undefined {
  return queryClient
    .getQueriesData<TimetableSlot[]>({ queryKey: getSlotListOptions(schoolId).queryKey })
    .flatMap(([, slots]) => slots ?? [])
    .find(({ id }) => id === slotId);
}
