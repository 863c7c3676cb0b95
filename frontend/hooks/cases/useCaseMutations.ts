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

export function useCreateCase(successMessage: string): UseMutationResult<Case, Error, CaseCreate> {
  return useCreateMutation<Case, CaseCreate>(['cases'], {
    create: createCase,
    isInPlace: true,
    successMessage,
  });
}

export function useUpdateCase(
  successMessage: string,
): UseMutationResult<unknown, Error, CaseUpdate & { id: string }> {
  return useApiMutation(['cases'], {
    mutationFn: ({ id, ...body }) => updateCase({ path: { case_id: id }, body }),
    isInPlace: true,
    successMessage,
  });
}

export function useCreateNote(
  pupilId: string,
  successMessage: string,
): UseMutationResult<PupilNote, Error, PupilNoteCreate> {
  return useCreateMutation<PupilNote, PupilNoteCreate>(['cases'], {
    create: ({ body }) => createPupilNote({ path: { pupil_id: pupilId }, body }),
    isInPlace: true,
    successMessage,
  });
}
