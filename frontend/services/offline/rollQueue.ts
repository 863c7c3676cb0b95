/** The user's changes to their drafts and submissions. */

import { randomUUID } from 'expo-crypto';

import { getLessonKey, type Lesson, type MarkedLesson } from '@/utils/domain/rolls';
import type { LocalSubmission, SubmittedRoll } from '@/utils/domain/submissions';

import {
  commitRecord,
  deleteRecord,
  getOpenSession,
  offlineStore,
  putRecord,
} from './offlineStore';
import { selectSubmissions } from './selectors';

export async function saveDraft(draft: MarkedLesson): Promise<void> {
  if (Object.keys(draft.statuses).length === 0) return deleteDraft(draft);
  await putRecord(getOpenSession(), 'drafts', getLessonKey(draft), draft);
}

export async function deleteDraft(lesson: Lesson): Promise<void> {
  await deleteRecord(getOpenSession(), 'drafts', getLessonKey(lesson));
}

export async function deleteSubmission({ clientId }: LocalSubmission): Promise<void> {
  await deleteRecord(getOpenSession(), 'submissions', clientId);
}

export async function queueSubmission(submission: SubmittedRoll): Promise<void> {
  await commitRecord(getOpenSession(), 'submissions', submission.clientId, {
    ...submission,
    state: 'queued',
  });
}

/** Resolves once the roll is stored. It replaces the lesson's draft and refused submissions. */
export async function enqueueRoll(roll: MarkedLesson, baseRevision: number): Promise<void> {
  const submissions = selectSubmissions(offlineStore.getState());
  const sequenceNumber = (submissions.at(-1)?.sequenceNumber ?? 0) + 1;
  await queueSubmission({ ...roll, clientId: randomUUID(), sequenceNumber, baseRevision });
  const refusedSubmissions = submissions.filter(
    (submission) =>
      submission.state === 'refused' && getLessonKey(submission) === getLessonKey(roll),
  );
  await Promise.all([deleteDraft(roll), ...refusedSubmissions.map(deleteSubmission)]);
}
