/** The user's changes to their drafts and submissions. */

import { randomUUID } from 'expo-crypto';

import { reportError } from '@/services/errorReporting';
import { getLessonKey, type Lesson, type RollDraft } from '@/utils/domain/rolls';
import {
  isLaterSubmission,
  type LessonReport,
  type LocalSubmission,
  type SubmittedRoll,
} from '@/utils/domain/submissions';

import {
  commitRecord,
  deleteRecord,
  getOpenSession,
  offlineStore,
  putRecord,
} from './offlineStore';
import { selectSubmissions } from './selectors';

export async function saveDraft(draft: RollDraft): Promise<void> {
  await putRecord(getOpenSession(), 'drafts', getLessonKey(draft), draft);
}

export async function deleteDraft(lesson: Lesson): Promise<void> {
  await deleteRecord(getOpenSession(), 'drafts', getLessonKey(lesson));
}

async function deleteRefusedPredecessors(submission: SubmittedRoll): Promise<void> {
  for (const earlier of Object.values(offlineStore.getState().submissions)) {
    if (earlier.state === 'refused' && isLaterSubmission(submission, earlier)) {
      await deleteRecord(getOpenSession(), 'submissions', earlier.clientId);
    }
  }
}

export async function deleteSubmission(submission: LocalSubmission): Promise<void> {
  await deleteRefusedPredecessors(submission);
  await deleteRecord(getOpenSession(), 'submissions', submission.clientId);
}

export async function queueSubmission(submission: SubmittedRoll): Promise<void> {
  await commitRecord(getOpenSession(), 'submissions', submission.clientId, {
    ...submission,
    state: 'queued',
  });
}

/** Resolves once the roll is stored. It replaces the lesson's draft and refused submissions. */
export async function enqueueRoll(roll: LessonReport, baseRevision: number): Promise<void> {
  const submissions = selectSubmissions(offlineStore.getState());
  const sequenceNumber = (submissions.at(-1)?.sequenceNumber ?? 0) + 1;
  const submission = { ...roll, clientId: randomUUID(), sequenceNumber, baseRevision };
  await queueSubmission(submission);
  // The roll is queued, so a failed clean-up must not be shown as a failed Submit.
  await Promise.all([deleteDraft(roll), deleteRefusedPredecessors(submission)]).catch(reportError);
}
