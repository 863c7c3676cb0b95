import { useOfflineStore } from '@/hooks/useOfflineStore';
import type { AttendanceStatus } from '@/services/api/generated';
import { showErrorToast } from '@/services/errorReporting';
import { playSelectionHaptic } from '@/services/haptics';
import { offlineStore } from '@/services/offline/offlineStore';
import { saveDraft } from '@/services/offline/rollQueue';
import { selectDraftStatuses } from '@/services/offline/selectors';
import type { RollPupil } from '@/utils/domain/rollPupils';
import type { Lesson } from '@/utils/domain/rolls';

export const NEXT_STATUS: Record<AttendanceStatus, AttendanceStatus> = {
  present: 'absent',
  absent: 'late',
  late: 'present',
};

/** Each row subscribes to its own status, so that a tap re-renders no other row. */
export function usePupilStatus(lesson: Lesson, pupil: RollPupil): AttendanceStatus {
  return useOfflineStore(
    (state) => selectDraftStatuses(state, lesson)?.[pupil.pupil_id] ?? pupil.baseStatus,
  );
}

export function cyclePupilStatus(lesson: Lesson, { pupil_id, baseStatus }: RollPupil): void {
  const statuses = { ...selectDraftStatuses(offlineStore.getState(), lesson) };
  const status = NEXT_STATUS[statuses[pupil_id] ?? baseStatus];
  if (status === baseStatus) delete statuses[pupil_id];
  else statuses[pupil_id] = status;

  saveDraft({ ...lesson, statuses }).catch(showErrorToast);
  void playSelectionHaptic();
}
