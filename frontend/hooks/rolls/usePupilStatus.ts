import { useOfflineStore } from '@/hooks/useOfflineStore';
import type { AttendanceStatus } from '@/services/api/generated';
import { showErrorToast } from '@/services/errorReporting';
import { playSelectionHaptic } from '@/services/haptics';
import { offlineStore } from '@/services/offline/offlineStore';
import { deleteDraft, saveDraft } from '@/services/offline/rollQueue';
import { selectDraftStatuses } from '@/services/offline/selectors';
import type { RollPupil } from '@/utils/domain/rollPupils';
import type { Lesson } from '@/utils/domain/rolls';

/** The cycle of a pupil who has no record ends at undefined, which is "not marked". */
export function getNextStatus(
  status: AttendanceStatus | undefined,
  { baseStatus }: RollPupil,
): AttendanceStatus | undefined {
  if (status === 'late') return baseStatus && 'present';
  if (status === 'absent') return 'late';
  return status === 'present' ? 'absent' : 'present';
}

/** Each row subscribes to its own status, so that a tap re-renders no other row. */
export function usePupilStatus(lesson: Lesson, pupil: RollPupil): AttendanceStatus | undefined {
  return useOfflineStore(
    (state) => selectDraftStatuses(state, lesson)?.[pupil.pupil_id] ?? pupil.baseStatus,
  );
}

/** keepsEmptyDraft is for a lesson that stays editable only while it has a draft. */
export function cyclePupilStatus(lesson: Lesson, pupil: RollPupil, keepsEmptyDraft: boolean): void {
  const { pupil_id, baseStatus } = pupil;
  const statuses = { ...selectDraftStatuses(offlineStore.getState(), lesson) };
  const status = getNextStatus(statuses[pupil_id] ?? baseStatus, pupil);
  if (status && status !== baseStatus) statuses[pupil_id] = status;
  else delete statuses[pupil_id];

  const hasDraft = keepsEmptyDraft || Object.keys(statuses).length > 0;
  (hasDraft ? saveDraft({ ...lesson, statuses }) : deleteDraft(lesson)).catch(showErrorToast);
  void playSelectionHaptic();
}
