import { listRollSubmissions, type Membership } from '@/services/api/generated';
import { fetchFullList } from '@/services/api/pagination';
import { getRequestOptions, type ServerSession } from '@/stores/sessionStore';

import { offlineStore } from './offlineStore';
import { selectSubmissions } from './selectors';
import { getApprovalState, recordUploadState } from './uploads';

/** Records the admins' decisions. It sends no request when no submission awaits one. */
export async function downloadApprovals(
  session: ServerSession,
  { school_id }: Membership,
): Promise<void> {
  const submissions = selectSubmissions(offlineStore.getState())
    .filter((submission) => submission.state === 'pending_approval')
    .filter(({ slot }) => slot.school_id === school_id);
  if (submissions.length === 0) return;

  const options = getRequestOptions(session);
  const filter = { school_id, outcome: 'pending_approval' } as const;
  const pendingSubmissions = await fetchFullList(listRollSubmissions, filter, options);
  for (const submission of submissions) {
    const { clientId, approvalReason } = submission;
    if (pendingSubmissions.some(({ client_id }) => client_id === clientId)) continue;
    const { data: page } = await listRollSubmissions({
      ...options,
      query: { client_id: clientId },
    });
    const outcome = page.items[0]?.outcome;
    // A server that was restored from a backup no longer has the submission, so it is sent again.
    await recordUploadState(
      session,
      submission,
      outcome ? getApprovalState(outcome, approvalReason) : { state: 'queued' },
    );
  }
}
