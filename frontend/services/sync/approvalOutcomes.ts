import type { QueryFunctionContext } from '@tanstack/react-query';

import { listRollSubmissions, type SubmissionOutcome } from '@/services/api/generated';
import { createFullListQuery } from '@/services/api/pagination';
import { useRollQueueStore } from '@/stores/rollQueueStore';

import { getQueueUserId } from './rollQueue';
import { reportOutcome } from './uploadSubmission';

const PENDING_FILTER: { outcome: SubmissionOutcome } = { outcome: 'pending_approval' };

/** Records the admin's decisions, and returns the client ids that still await one. */
export async function refreshApprovalOutcomes(context: QueryFunctionContext): Promise<string[]> {
  const userId = getQueueUserId();
  const { submissions } = useRollQueueStore.getState();
  const pendingSubmissions = await createFullListQuery(
    listRollSubmissions,
    PENDING_FILTER,
  )(context);
  const pendingClientIds = pendingSubmissions.map(({ client_id }) => client_id);

  for (const submission of submissions) {
    const { state, clientId } = submission;
    if (state !== 'pending_approval' || pendingClientIds.includes(clientId)) continue;
    const query = { client_id: clientId };
    const { data: page } = await listRollSubmissions({ query, signal: context.signal });
    // A submission that was deleted with its slot or class is missing, and will never apply.
    const isApproved = page.items[0]?.outcome === 'applied';
    await reportOutcome(userId, submission, { state: isApproved ? 'approved' : 'rejected' });
  }
  return pendingClientIds;
}
