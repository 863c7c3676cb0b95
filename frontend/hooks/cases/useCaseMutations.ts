import type { UseMutationResult } from '@tanstack/react-query';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import {
  type Case,
  type CaseCreate,
  type CaseUpdate,
  createCase,
  createPupilNote,
  type PupilNote,
  type PupilNoteCreate,
  updateCase,
} from '@/services/api/generated';
import { waitForRefetch } from '@/services/api/waitForRefetch';
import { showToast } from '@/stores/toastStore';

async function confirmAfterRefetch(message: string): Promise<void> {
  await waitForRefetch();
  showToast(message);
}

export function useCreateCase(successMessage: string): UseMutationResult<Case, Error, CaseCreate> {
  return useCreateMutation<Case, CaseCreate>(['cases'], {
    create: createCase,
    onSuccess: () => confirmAfterRefetch(successMessage),
  });
}

export function useUpdateCase(
  successMessage: string,
): UseMutationResult<unknown, Error, CaseUpdate & { id: string }> {
  return useApiMutation(['cases'], {
    mutationFn: ({ id, ...body }) => updateCase({ path: { case_id: id }, body }),
    onSuccess: () => confirmAfterRefetch(successMessage),
  });
}

export function useCreateNote(
  pupilId: string,
  successMessage: string,
): UseMutationResult<PupilNote, Error, PupilNoteCreate> {
  return useCreateMutation<PupilNote, PupilNoteCreate>(['cases'], {
    create: ({ body }) => createPupilNote({ path: { pupil_id: pupilId }, body }),
    onSuccess: () => confirmAfterRefetch(successMessage),
  });
}
