import { useOfflineStore } from '@/hooks/useOfflineStore';
import type { AttendanceStatus } from '@/services/api/generated';
import { showErrorToast } from '@/services/errorReporting';
import { playSelectionHaptic } from '@/services/haptics';
import { offlineStore } from '@/services/offline/offlineStore';
import { deleteDraft, saveDraft } from '@/services/offline/rollQueue';
import { selectDraftStatuses } from '@/services/offline/selectors';
import type { RollPupil } from '@/utils/domain/rollPupils';
import { getLessonKey, type Lesson } from '@/utils/domain/rolls';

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

export interface DraftOptions {
  /** For a lesson that stays editable only while it has a draft. */
  keepsEmptyDraft?: boolean;
  presentPupilIds: string[];
}

/** An undefined status restores each pupil's base status. */
export function setPupilStatuses(
  lesson: Lesson,
  pupils: RollPupil[],
  status: AttendanceStatus | undefined,
  { keepsEmptyDraft, presentPupilIds }: DraftOptions,
): void {
  const draft = offlineStore.getState().drafts[getLessonKey(lesson)];
  const statuses = { ...draft?.statuses };
  for (const { pupil_id, baseStatus } of pupils) {
    if (status && status !== baseStatus) statuses[pupil_id] = status;
    else delete statuses[pupil_id];
  }

  const hasDraft =
    keepsEmptyDraft || draft?.pickedPupilIds !== undefined || Object.keys(statuses).length > 0;
  (hasDraft
    ? saveDraft({ ...draft, ...lesson, statuses, presentPupilIds })
    : deleteDraft(lesson)
  ).catch(showErrorToast);
}

export function cyclePupilStatus(lesson: Lesson, pupil: RollPupil, options: DraftOptions): void {
  const draftStatus = selectDraftStatuses(offlineStore.getState(), lesson)?.[pupil.pupil_id];
  const status = getNextStatus(draftStatus ?? pupil.baseStatus, pupil);
  setPupilStatuses(lesson, [pupil], status, options);
  void playSelectionHaptic();
}
