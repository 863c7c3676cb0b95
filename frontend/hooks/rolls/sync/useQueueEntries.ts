import { type LocalSubmission, useRollQueueStore } from '@/stores/rollQueueStore';
import type { MarkedLesson } from '@/utils/domain/rolls';

export type QueueEntry = LocalSubmission | (MarkedLesson & { state: 'draft' });

/** Those that need the user come first. */
const STATE_ORDER: QueueEntry['state'][] = [
  'refused',
  'draft',
  'queued',
  'rejected',
  'partly_saved',
  'approved',
  'pending_approval',
];

export function useQueueEntries(): QueueEntry[] {
  const submissions = useRollQueueStore((state) => state.submissions);
  const drafts = useRollQueueStore((state) => state.drafts);
  const entries: QueueEntry[] = [
    ...submissions,
    ...Object.values(drafts).map((draft): QueueEntry => ({ ...draft, state: 'draft' })),
  ];
  return STATE_ORDER.flatMap((state) => entries.filter((entry) => entry.state === state));
}
