/** Sends the queued submissions and records the server's answers. */

import { HttpStatusCode } from 'axios';

import { ApiError, isServerError } from '@/services/api/errors';
import type { RollUploadResult } from '@/services/api/generated';
import { type ChangeEvent, invalidateAffectedQueries } from '@/services/api/topics';
import { reportError } from '@/services/errorReporting';
import type { ServerSession } from '@/stores/sessionStore';
import { getLessonKey } from '@/utils/domain/rolls';
import type { LocalSubmission, ReportedOutcome } from '@/utils/domain/submissions';

import { storeSavedRoll } from './downloads';
import { commitRecord, deleteRecord, isSessionOpen, offlineStore } from './offlineStore';
import { selectQueuedSubmissions } from './selectors';
import { sendRoll } from './sendRoll';

/** A retry of the same request would get the same answer. */
const REFUSAL_STATUSES = [
  HttpStatusCode.Forbidden,
  HttpStatusCode.Conflict,
  HttpStatusCode.PayloadTooLarge,
  HttpStatusCode.UnprocessableEntity,
];

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && REFUSAL_STATUSES.some((status) => status === error.status);
}

/** Undefined when the roll was saved whole, which leaves nothing to report. */
function findReportedOutcome(result: RollUploadResult): ReportedOutcome | undefined {
  const { submission_outcome: outcome, approval_reason: approvalReason } = result;
  if (approvalReason) {
    if (outcome === 'pending_approval') return { state: outcome, approvalReason };
    return { state: outcome === 'applied' ? 'approved' : 'rejected' };
  }
  const skippedCount = result.skipped_pupil_ids.length;
  return skippedCount > 0 ? { state: 'partly_saved', skippedCount } : undefined;
}

/** Rejects when the submission needs a retry. */
async function sendSubmission(
  session: ServerSession,
  submission: LocalSubmission,
): Promise<ReportedOutcome | undefined> {
  try {
    const result = await sendRoll(session, submission);
    // A captive portal can answer any request with 200.
    if (result.client_id !== submission.clientId) throw new ApiError('network');
    if (result.roll) await storeSavedRoll(session, submission.slot.school_id, result.roll);
    return findReportedOutcome(result);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { state: 'refused', refusal: { code: error.code, details: error.details } };
  }
}

async function uploadSubmission(
  session: ServerSession,
  submission: LocalSubmission,
): Promise<void> {
  const { clientId } = submission;
  const outcome = await sendSubmission(session, submission);
  if (outcome) await commitRecord(session, 'submissions', clientId, { ...submission, ...outcome });
  else await deleteRecord(session, 'submissions', clientId);
}

/** Uploads in order. Resolves to whether no submission is left in the queue. */
export async function uploadRolls(session: ServerSession): Promise<boolean> {
  const listQueue = (): LocalSubmission[] => selectQueuedSubmissions(offlineStore.getState());
  const changes: ChangeEvent[] = [];
  const failedLessonKeys = new Set<string>();
  while (isSessionOpen(session)) {
    const submission = listQueue().find((item) => !failedLessonKeys.has(getLessonKey(item)));
    if (!submission) break;
    try {
      await uploadSubmission(session, submission);
      changes.push({ topic: 'rolls', school_id: submission.slot.school_id });
    } catch (error) {
      reportError(error);
      // A server error can be specific to one roll, so it delays only that lesson's submissions.
      if (!isServerError(error)) break;
      failedLessonKeys.add(getLessonKey(submission));
    }
  }
  void invalidateAffectedQueries(changes);
  return listQueue().length === 0;
}
