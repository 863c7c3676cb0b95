import { useMemo } from 'react';

import { useOfflineStore, useStoredSchedule } from '@/hooks/useOfflineStore';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, preferNewerData, type QueryState } from '@/services/api/combineQueries';
import type { TimetableSlot } from '@/services/api/generated';
import type { Download } from '@/services/offline/records';
import { getSlotListOptions, type SlotFilter } from '@/services/queries/timetable';
import { listSlotVersions, mergeSlots } from '@/utils/domain/slotVersions';

function useSupervisedSlots(
  classId: SlotFilter['class_id'],
): Download<TimetableSlot[]> | undefined {
  const schedule = useStoredSchedule();
  return useMemo(() => {
    const data = schedule?.data.supervised_slots?.filter(({ class_id }) => class_id === classId);
    return schedule && data?.length ? { ...schedule, data } : undefined;
  }, [schedule, classId]);
}

function useStoredSlots({
  class_id,
  teacher_member_id,
}: SlotFilter): Download<TimetableSlot[]> | undefined {
  const supervisedSlots = useSupervisedSlots(class_id);
  return useOfflineStore(({ timetables, schedules }) => {
    if (class_id) return timetables[class_id] ?? supervisedSlots;
    const schedule = teacher_member_id ? schedules[teacher_member_id] : undefined;
    return schedule && { ...schedule, data: schedule.data.slots };
  });
}

/** The lessons that are on the timetable, by weekday and start time. */
export function useSlots(schoolId: string, filter: SlotFilter): QueryState<TimetableSlot[]> {
  const query = useScreenQuery(getSlotListOptions(schoolId, filter));
  const slots = preferNewerData(query, useStoredSlots(filter));
  const currentSlots = useMemo(
    () => slots.data?.filter((slot) => slot.valid_until === null && !slot.register_kind),
    [slots.data],
  );
  return combineQueries([slots], currentSlots);
}

/** Current and ended slots. The offline store holds those that ended in the last 7 days. */
export function useSlotHistory(schoolId: string, filter: SlotFilter): QueryState<TimetableSlot[]> {
  const query = useScreenQuery(getSlotListOptions(schoolId, { ...filter, include_ended: true }));
  const slots = preferNewerData(query, useStoredSlots(filter));
  return combineQueries([slots], slots.data && mergeSlots(slots.data, query.data ?? []));
}

/**
 * The slot with the slots that it replaced and those that replaced it, oldest first. A register has
 * those of its kind on every weekday.
 */
export function useSlotVersions(slot: TimetableSlot): TimetableSlot[] {
  const ownSlots = useStoredSchedule()?.data.slots ?? [];
  const classSlots = useSlotHistory(slot.school_id, { class_id: slot.class_id }).data ?? [];
  if (!slot.register_kind)
    return listSlotVersions(mergeSlots(ownSlots, classSlots, [slot]), slot.id);
  return mergeSlots(classSlots, [slot])
    .filter(({ register_kind }) => register_kind === slot.register_kind)
    .sort((first, second) => (first.valid_from ?? '').localeCompare(second.valid_from ?? ''));
}
