import type { ApprovalReason, CancellationReason, ErrorBody } from '@/services/api/generated';

import { getLessonKey, type Lesson, type MarkedLesson } from './rolls';

/** What the server or an admin answered, unless the roll was simply saved. */
export type ReportedOutcome =
  | { state: 'refused'; refusal: Pick<ErrorBody, 'code' | 'details'> }
  | { state: 'pending_approval'; approvalReason: ApprovalReason }
  | { state: 'partly_saved'; skippedCount: number }
  | { state: 'approved' | 'rejected' };

export interface LessonReport extends MarkedLesson {
  /** Set, with no statuses, for a lesson that was not held. */
  cancellationReason?: CancellationReason;
}

export interface SubmittedRoll extends LessonReport {
  clientId: string;
  /** The upload order. The device clock can move backwards. */
  sequenceNumber: number;
  baseRevision: number;
}

export type UploadState = { state: 'queued'; isAheadOfServer?: boolean } | ReportedOutcome;

/** It outlasts a sign-out, so it holds pupil ids and no pupil names. */
export type LocalSubmission = SubmittedRoll & UploadState;

export type SubmissionState = LocalSubmission['state'];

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

/** Whether the user's submission `later` takes the place of `earlier`. */
export function isLaterSubmission(later: SubmittedRoll, earlier: SubmittedRoll): boolean {
  return (
    later.sequenceNumber > earlier.sequenceNumber && getLessonKey(later) === getLessonKey(earlier)
  );
}
