import { create } from 'zustand';

import type { ApprovalReason, ErrorBody } from '@/services/api/generated';
import {
  getLessonKey,
  type Lesson,
  type MarkedLesson,
  type PupilStatuses,
} from '@/utils/domain/rolls';

/** What the server or an admin answered, unless the roll was simply saved. */
export type ReportedOutcome =
  | { state: 'refused'; refusal: Pick<ErrorBody, 'code' | 'details'> }
  | { state: 'pending_approval'; approvalReason: ApprovalReason }
  | { state: 'partly_saved'; skippedCount: number }
  | { state: 'approved' | 'rejected' };

interface SubmittedRoll extends MarkedLesson {
  clientId: string;
  /** The upload order. The device clock can move backwards. */
  sequenceNumber: number;
  baseRevision: number;
}

/** It outlasts a sign-out, so it holds pupil ids and no pupil names. */
export type LocalSubmission = SubmittedRoll & ({ state: 'queued' } | ReportedOutcome);

export type SubmissionState = LocalSubmission['state'];

export interface RollQueueState {
  /** The user whose queue is loaded. */
  userId: string | null;
  /** By sequence number. */
  submissions: LocalSubmission[];
  /** The statuses changed since each lesson's last submission, by lesson key. */
  drafts: Record<string, MarkedLesson>;
  isUploading: boolean;
}

/** A copy of the stored queue. Only services/sync writes to it. */
export const useRollQueueStore = create<RollQueueState>(() => ({
  userId: null,
  submissions: [],
  drafts: {},
  isUploading: false,
}));

/** False for a final outcome, which is kept only until the user has read it. */
export function isUnsaved({ state }: LocalSubmission): boolean {
  return state === 'queued' || state === 'refused' || state === 'pending_approval';
}

export function findUnsavedSubmission(
  submissions: LocalSubmission[],
  lesson: Lesson,
): LocalSubmission | undefined {
  return submissions
    .filter((submission) => getLessonKey(submission) === getLessonKey(lesson))
    .filter(isUnsaved)
    .at(-1);
}

export function selectDraftStatuses(
  { drafts }: RollQueueState,
  lesson: Lesson,
): PupilStatuses | undefined {
  return drafts[getLessonKey(lesson)]?.statuses;
}
