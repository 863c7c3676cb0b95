/** Sends the queued submissions and records the server's answers. */

import { ApiError, hasErrorCode, isRefusal, isServerError } from '@/services/api/errors';
import {
  type ApprovalReason,
  type CancellationReason,
  createLessonCancellation,
  type SubmissionOutcome,
} from '@/services/api/generated';
import { type ChangeEvent, invalidateAffectedQueries } from '@/services/api/topics';
import { reportError } from '@/services/errorReporting';
import { getRequestOptions, type ServerSession } from '@/stores/sessionStore';
import { getLocalDateTime } from '@/utils/domain/dates';
import { getLessonKey, isOfLesson } from '@/utils/domain/rolls';
import {
  isLaterSubmission,
  type LocalSubmission,
  type UploadState,
} from '@/utils/domain/submissions';

import {
  getSavedRolls,
  listRollMemberships,
  replaceSavedRolls,
  updateSavedRolls,
} from './downloads';
import { deleteRecord, isSessionOpen, offlineStore, putRecord } from './offlineStore';
import { selectQueuedSubmissions } from './selectors';
import { sendRoll } from './sendRoll';

/** True when the phone's clock was fast at Submit and has since been corrected. */
function isFutureOnPhone({ slot, date }: LocalSubmission): boolean {
  return listRollMemberships().some(
    ({ school }) =>
      school.id === slot.school_id && date > getLocalDateTime(Date.now(), school.timezone).date,
  );
}

/** Undefined for a superseded submission, which leaves nothing to report. */
export function getApprovalState(
  outcome: SubmissionOutcome,
  approvalReason: ApprovalReason,
): UploadState | undefined {
  if (outcome === 'superseded') return undefined;
  if (outcome === 'pending_approval') return { state: outcome, approvalReason };
  return { state: outcome === 'applied' ? 'approved' : 'rejected' };
}

async function uploadRoll(
  session: ServerSession,
  submission: LocalSubmission,
): Promise<UploadState | undefined> {
  const { school_id } = submission.slot;
  const outdatedRolls = getSavedRolls(school_id).items.filter((roll) =>
    isOfLesson(roll, submission),
  );
  const result = await sendRoll(session, submission);
  // A captive portal can answer any request with 200.
  if (result.client_id !== submission.clientId) throw new ApiError('network');
  if (result.roll) {
    const items = replaceSavedRolls(school_id, outdatedRolls, [result.roll]);
    await updateSavedRolls(session, school_id, { items });
  }
  if (result.approval_reason) {
    return getApprovalState(result.submission_outcome, result.approval_reason);
  }
  const skippedCount = result.skipped_pupil_ids.length;
  return skippedCount > 0 ? { state: 'partly_saved', skippedCount } : undefined;
}

async function uploadCancellation(
  session: ServerSession,
  submission: LocalSubmission,
  reason: CancellationReason,
): Promise<undefined> {
  const { clientId, slot, date, baseRevision } = submission;
  const body = { id: clientId, slot_id: slot.id, date, reason, base_revision: baseRevision };
  const { data: cancellation } = await createLessonCancellation({
    ...getRequestOptions(session),
    body,
  });
  // The id is another member's if they cancelled the lesson first.
  if (!isOfLesson(cancellation, submission)) throw new ApiError('network');
  const { items, cancellations = [] } = getSavedRolls(slot.school_id);
  await updateSavedRolls(session, slot.school_id, {
    items: items.filter((roll) => !isOfLesson(roll, submission)),
    cancellations: [...cancellations.filter((item) => !isOfLesson(item, submission)), cancellation],
  });
}

/** Resolves to undefined when the submission was saved whole. Rejects when no answer is final. */
async function sendSubmission(
  session: ServerSession,
  submission: LocalSubmission,
): Promise<UploadState | undefined> {
  const { cancellationReason } = submission;
  try {
    return await (cancellationReason
      ? uploadCancellation(session, submission, cancellationReason)
      : uploadRoll(session, submission));
  } catch (error) {
    if (hasErrorCode(error, 'roll_date_future') && !isFutureOnPhone(submission)) {
      return { state: 'queued', isAheadOfServer: true };
    }
    if (!isRefusal(error)) throw error;
    return { state: 'refused', refusal: { code: error.code, details: error.details } };
  }
}

/** An undefined uploadState deletes the submission. A failed write delays no other submission. */
export async function recordUploadState(
  session: ServerSession,
  submission: LocalSubmission,
  uploadState: UploadState | undefined,
): Promise<void> {
  const { clientId } = submission;
  const { submissions } = offlineStore.getState();
  // The user deleted the submission, or signed out, during the request.
  if (!(clientId in submissions)) return;

  const isOnServer = uploadState?.state !== 'refused' && uploadState?.state !== 'queued';
  for (const earlier of Object.values(submissions)) {
    const isSuperseded =
      earlier.state === 'refused' || (isOnServer && earlier.state === 'pending_approval');
    if (isSuperseded && isLaterSubmission(submission, earlier)) {
      await deleteRecord(session, 'submissions', earlier.clientId).catch(reportError);
    }
  }
  const write = uploadState
    ? putRecord(session, 'submissions', clientId, { ...submission, ...uploadState })
    : deleteRecord(session, 'submissions', clientId);
  await write.catch(reportError);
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
      const uploadState = await sendSubmission(session, submission);
      await recordUploadState(session, submission, uploadState);
      if (uploadState?.state === 'queued') failedLessonKeys.add(getLessonKey(submission));
      else changes.push({ topic: 'rolls', school_id: submission.slot.school_id });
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
