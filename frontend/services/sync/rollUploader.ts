/** Uploads the queue in order: on submit, reconnection and foreground, then with backoff. */

import { onlineManager } from '@tanstack/react-query';

import { isServerError } from '@/services/api/errors';
import { queryClient } from '@/services/api/queryClient';
import { reportError, showErrorToast } from '@/services/errorReporting';
import { subscribeToActivity } from '@/services/live/activity';
import { isQueryAffected } from '@/services/live/changeEvents';
import { type LocalSubmission, useRollQueueStore } from '@/stores/rollQueueStore';
import { useSessionStore } from '@/stores/sessionStore';
import { getLessonKey } from '@/utils/domain/rolls';

import { isRecentRollKey } from './offlineQueries';
import { closeRollQueue, openRollQueue } from './rollQueue';
import { type QueueSession, uploadSubmission } from './uploadSubmission';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface Uploader extends QueueSession {
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

let activeUploader: Uploader | undefined;

/** The jitter spreads the retries of phones that lost the network together. */
function calculateRetryDelay(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

function isCurrent(uploader: Uploader): boolean {
  return uploader === activeUploader && uploader.token === useSessionStore.getState().token;
}

function listQueuedSubmissions(): LocalSubmission[] {
  return useRollQueueStore.getState().submissions.filter(({ state }) => state === 'queued');
}

/** Returns the ids of the schools that received a submission. */
async function uploadInOrder(uploader: Uploader): Promise<Set<string>> {
  const schoolIds = new Set<string>();
  const failedLessonKeys = new Set<string>();
  while (isCurrent(uploader)) {
    const submission = listQueuedSubmissions().find(
      (candidate) => !failedLessonKeys.has(getLessonKey(candidate)),
    );
    if (!submission) break;
    try {
      await uploadSubmission(uploader, submission);
      schoolIds.add(submission.slot.school_id);
    } catch (error) {
      reportError(error);
      // A server error can be specific to one roll, so it delays only that lesson's submissions.
      if (!isServerError(error)) break;
      failedLessonKeys.add(getLessonKey(submission));
    }
  }
  return schoolIds;
}

async function runUploader(uploader: Uploader): Promise<void> {
  const { isUploading } = useRollQueueStore.getState();
  if (isUploading || !onlineManager.isOnline() || listQueuedSubmissions().length === 0) return;

  clearTimeout(uploader.retryTimer);
  useRollQueueStore.setState({ isUploading: true });
  const schoolIds = await uploadInOrder(uploader);
  if (!isCurrent(uploader)) return;
  useRollQueueStore.setState({ isUploading: false });

  for (const school_id of schoolIds) {
    void queryClient.invalidateQueries({
      // uploadSubmission has updated the recent rolls.
      predicate: ({ queryKey }) =>
        isQueryAffected(queryKey, { school_id, topic: 'rolls' }) &&
        !isRecentRollKey(queryKey, school_id),
    });
  }
  if (listQueuedSubmissions().length > 0) {
    uploader.failureCount += 1;
    const delayMs = calculateRetryDelay(uploader.failureCount);
    uploader.retryTimer = setTimeout(() => void runUploader(uploader), delayMs);
  }
}

/** Uploads at once and restarts the backoff. */
export function requestUpload(): void {
  if (!activeUploader) return;
  activeUploader.failureCount = 0;
  void runUploader(activeUploader);
}

/** Opens the user's queue. Returns a function that stops the uploads and closes it. */
export function startRollUploader(session: QueueSession): () => void {
  const uploader: Uploader = { ...session, failureCount: 0 };
  activeUploader = uploader;
  openRollQueue(session.userId).then(requestUpload, showErrorToast);
  const unsubscribe = subscribeToActivity((isActive) => isActive && requestUpload());
  return () => {
    unsubscribe();
    clearTimeout(uploader.retryTimer);
    activeUploader = undefined;
    closeRollQueue();
  };
}
