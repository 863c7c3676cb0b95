/** The `PUT /rolls` requests of one submission. */

import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { hasErrorCode } from '@/services/api/errors';
import { type RollUpload, type RollUploadResult, submitRoll } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { reportError } from '@/services/errorReporting';
import { getSocketId } from '@/services/live/activeSocket';
import { getRequestOptions, type ServerSession } from '@/stores/sessionStore';
import { listPupilIds } from '@/utils/domain/rolls';
import type { LocalSubmission } from '@/utils/domain/submissions';

/** Undefined when the platform cannot calculate it. */
async function calculatePupilDigest(pupilIds: string[]): Promise<string | undefined> {
  try {
    const content = [...pupilIds].sort().join(',');
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, content);
    return digest.slice(0, limits.pupil_digest_length);
  } catch (error) {
    reportError(error);
    return undefined;
  }
}

async function sendUpload(
  session: ServerSession,
  submission: LocalSubmission,
  presentPupils: Pick<RollUpload, 'pupil_digest' | 'present_pupil_ids'>,
): Promise<RollUploadResult> {
  const body: RollUpload = {
    client_id: submission.clientId,
    slot_id: submission.slot.id,
    date: submission.date,
    base_revision: submission.baseRevision,
    socket_id: getSocketId(),
    records: Object.entries(submission.statuses)
      .filter(([, status]) => status !== 'present')
      .map(([pupil_id, status]) => ({ pupil_id, status })),
    ...presentPupils,
  };
  return (await submitRoll({ ...getRequestOptions(session), body })).data;
}

/** Lists the present pupils only when the server cannot infer them from the digest. */
export async function sendRoll(
  session: ServerSession,
  submission: LocalSubmission,
): Promise<RollUploadResult> {
  const { statuses } = submission;
  const pupilDigest = await calculatePupilDigest(Object.keys(statuses));
  if (pupilDigest) {
    try {
      return await sendUpload(session, submission, { pupil_digest: pupilDigest });
    } catch (error) {
      if (!hasErrorCode(error, 'pupil_digest_mismatch')) throw error;
    }
  }
  return sendUpload(session, submission, { present_pupil_ids: listPupilIds(statuses, 'present') });
}
