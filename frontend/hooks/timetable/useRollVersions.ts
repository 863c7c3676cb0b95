import { useMembership } from '@/hooks/useMembership';
import { useStoredSchedule } from '@/hooks/useOfflineStore';
import { usePermissions } from '@/hooks/usePermissions';
import type { TimetableSlot } from '@/services/api/generated';

import { useSlotVersions } from './useSlots';

/** The slot, and those of its other versions for which the member may take a roll. */
export function useRollVersions(slot: TimetableSlot): TimetableSlot[] {
  const { id: memberId } = useMembership();
  const canTakeClassRolls = usePermissions(slot.school_id).can('takeClassRolls', slot.class_id);
  const substitutedSlotIds = (useStoredSchedule()?.data.substitutions ?? [])
    .filter(({ teacher_member_id }) => teacher_member_id === memberId)
    .map(({ slot_id }) => slot_id);
  return useSlotVersions(slot).filter(
    ({ id, teacher_member_id }) =>
      canTakeClassRolls ||
      teacher_member_id === memberId ||
      [slot.id, ...substitutedSlotIds].includes(id),
  );
}
