import type { TimetableSlot } from '@/services/api/generated';
import type { UnsentMessage } from '@/utils/domain/messages';
import { getLessonKey, type Lesson, type PupilStatuses } from '@/utils/domain/rolls';
import { isLaterSubmission, type LocalSubmission } from '@/utils/domain/submissions';

import type { OfflineStore } from './offlineStore';

/** In upload order. A refused submission that has a successor is hidden, so it is never resent. */
export function selectSubmissions(store: OfflineStore): LocalSubmission[] {
  const submissions = Object.values(store.submissions);
  return submissions
    .filter(
      (item) =>
        item.state !== 'refused' || !submissions.some((later) => isLaterSubmission(later, item)),
    )
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export function selectQueuedSubmissions(store: OfflineStore): LocalSubmission[] {
  return selectSubmissions(store).filter(({ state }) => state === 'queued');
}

/** In upload order. */
export function selectUnsentMessages({ unsentMessages }: OfflineStore): UnsentMessage[] {
  return Object.values(unsentMessages).sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

export function selectQueuedMessages(store: OfflineStore): UnsentMessage[] {
  return selectUnsentMessages(store).filter(({ refusal }) => !refusal);
}

export function selectHasQueuedUploads(store: OfflineStore): boolean {
  return selectQueuedMessages(store).length > 0 || selectQueuedSubmissions(store).length > 0;
}

export function selectDraftStatuses(
  { drafts }: OfflineStore,
  lesson: Lesson,
): PupilStatuses | undefined {
  return drafts[getLessonKey(lesson)]?.statuses;
}

/** Searches the timetables, then the queue, which outlasts a slot that has ended. */
export function selectSlot(
  { timetables, submissions, drafts }: OfflineStore,
  slotId: string,
): TimetableSlot | undefined {
  const lessons = [...Object.values(submissions), ...Object.values(drafts)];
  return [
    ...Object.values(timetables).flatMap(({ data }) => data),
    ...lessons.map(({ slot }) => slot),
  ].find(({ id }) => id === slotId);
}
