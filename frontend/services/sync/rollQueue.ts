/** Changes the signed-in user's submissions and drafts, in storage and in the store. */

import { randomUUID } from 'expo-crypto';

import {
  type LocalSubmission,
  type RollQueueState,
  useRollQueueStore,
} from '@/stores/rollQueueStore';
import { useSessionStore } from '@/stores/sessionStore';
import { getLessonKey, type Lesson, type MarkedLesson } from '@/utils/domain/rolls';

import { deleteEntry, readEntries, writeEntry } from './rollStorage';

export function getQueueUserId(): string {
  const { userId } = useRollQueueStore.getState();
  if (userId === null) throw new Error('the roll queue is not open');
  return userId;
}

function sortSubmissions(submissions: LocalSubmission[]): LocalSubmission[] {
  return submissions.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** A write can finish after its user has signed out; the store is then another user's. */
function updateStore(
  userId: string,
  getChanges: (state: RollQueueState) => Partial<RollQueueState>,
): void {
  useRollQueueStore.setState((state) => (state.userId === userId ? getChanges(state) : state));
}

export async function openRollQueue(userId: string): Promise<void> {
  const [submissions, drafts] = await Promise.all([
    readEntries(userId, 'submission'),
    readEntries(userId, 'draft'),
  ]);
  if (useSessionStore.getState().account?.id !== userId) return;
  useRollQueueStore.setState({
    userId,
    submissions: sortSubmissions(submissions),
    drafts: Object.fromEntries(drafts.map((draft) => [getLessonKey(draft), draft])),
  });
}

export function closeRollQueue(): void {
  useRollQueueStore.setState(useRollQueueStore.getInitialState());
}

export async function saveSubmission(userId: string, submission: LocalSubmission): Promise<void> {
  await writeEntry(userId, 'submission', submission.clientId, submission);
  updateStore(userId, ({ submissions }) => ({
    submissions: sortSubmissions([
      ...submissions.filter(({ clientId }) => clientId !== submission.clientId),
      submission,
    ]),
  }));
}

export async function deleteSubmission(userId: string, submission: LocalSubmission): Promise<void> {
  await deleteEntry(userId, 'submission', submission.clientId);
  updateStore(userId, ({ submissions }) => ({
    submissions: submissions.filter(({ clientId }) => clientId !== submission.clientId),
  }));
}

/** Resolves once the roll is stored. It replaces the lesson's draft and refused submissions. */
export async function enqueueRoll(roll: MarkedLesson, baseRevision: number): Promise<void> {
  const userId = getQueueUserId();
  const { submissions } = useRollQueueStore.getState();
  await saveSubmission(userId, {
    ...roll,
    clientId: randomUUID(),
    sequenceNumber: (submissions.at(-1)?.sequenceNumber ?? 0) + 1,
    baseRevision,
    state: 'queued',
  });
  const refusedSubmissions = submissions.filter(
    (submission) =>
      submission.state === 'refused' && getLessonKey(submission) === getLessonKey(roll),
  );
  await Promise.all([
    deleteDraft(userId, roll),
    ...refusedSubmissions.map((submission) => deleteSubmission(userId, submission)),
  ]);
}

/** Updates the store first, so that a tap shows without waiting for storage. */
export async function saveDraft(userId: string, draft: MarkedLesson): Promise<void> {
  if (Object.keys(draft.statuses).length === 0) return deleteDraft(userId, draft);
  const lessonKey = getLessonKey(draft);
  updateStore(userId, ({ drafts }) => ({ drafts: { ...drafts, [lessonKey]: draft } }));
  await writeEntry(userId, 'draft', lessonKey, draft);
}

export async function deleteDraft(userId: string, lesson: Lesson): Promise<void> {
  const lessonKey = getLessonKey(lesson);
  updateStore(userId, (state) => {
    const drafts = { ...state.drafts };
    delete drafts[lessonKey];
    return { drafts };
  });
  await deleteEntry(userId, 'draft', lessonKey);
}
