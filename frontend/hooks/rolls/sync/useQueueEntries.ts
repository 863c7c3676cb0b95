import { useOfflineStore } from '@/hooks/useOfflineStore';
import { selectSubmissions } from '@/services/offline/selectors';
import type { MarkedLesson } from '@/utils/domain/rolls';
import type { LocalSubmission } from '@/utils/domain/submissions';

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
  const submissions = useOfflineStore(selectSubmissions);
  const drafts = useOfflineStore((state) => state.drafts);
  const entries: QueueEntry[] = [
    ...submissions,
    ...Object.values(drafts).map((draft): QueueEntry => ({ ...draft, state: 'draft' })),
  ];
  return STATE_ORDER.flatMap((state) => entries.filter((entry) => entry.state === state));
}
