/** Sends one submission and records the server's answer. */

import { HttpStatusCode } from 'axios';

import { i18n } from '@/i18n';
import { ApiError } from '@/services/api/errors';
import type { RollUploadResult } from '@/services/api/generated';
import type { LocalSubmission, ReportedOutcome } from '@/stores/rollQueueStore';
import { showToast } from '@/stores/toastStore';
import { summarizeRoll } from '@/utils/domain/rolls';

import { cacheSavedRoll, invalidateRecentRolls } from './offlineQueries';
import { deleteSubmission, saveSubmission } from './rollQueue';
import { sendRoll } from './sendRoll';

export interface QueueSession {
  userId: string;
  token: string;
}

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

/** Stores the outcome and announces it. */
export async function reportOutcome(
  userId: string,
  submission: LocalSubmission,
  outcome: ReportedOutcome,
): Promise<void> {
  await saveSubmission(userId, { ...submission, ...outcome });
  showToast(
    i18n.t(`sync.toast.${outcome.state}`, { className: submission.slot.class_name }),
    outcome.state === 'refused' || outcome.state === 'rejected' ? 'error' : 'success',
  );
}

async function recordResult(
  userId: string,
  submission: LocalSubmission,
  result: RollUploadResult,
): Promise<void> {
  const schoolId = submission.slot.school_id;
  if (result.submission_outcome === 'applied' && result.revision > 0) {
    await cacheSavedRoll(schoolId, summarizeRoll(submission, result.revision));
  }
  const outcome = findReportedOutcome(result);
  // Only a new roll that was saved whole is known to equal its submission.
  const isNewRoll =
    result.outcome === 'applied' && submission.baseRevision === 0 && result.revision === 1;
  if (outcome || !isNewRoll) invalidateRecentRolls(schoolId);
  if (outcome) await reportOutcome(userId, submission, outcome);
  else await deleteSubmission(userId, submission);
}

/** Rejects when the submission is still queued and needs a retry. */
export async function uploadSubmission(
  { userId, token }: QueueSession,
  submission: LocalSubmission,
): Promise<void> {
  try {
    const result = await sendRoll(token, submission);
    // A captive portal can answer any request with 200.
    if (result.client_id !== submission.clientId) throw new ApiError('network');
    await recordResult(userId, submission, result);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const refusal = { code: error.code, details: error.details };
    await reportOutcome(userId, submission, { state: 'refused', refusal });
  }
}
