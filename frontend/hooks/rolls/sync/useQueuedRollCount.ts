import { useRollQueueStore } from '@/stores/rollQueueStore';

/** The number of rolls that wait on this phone to be sent. */
export function useQueuedRollCount(): number {
  return useRollQueueStore(
    ({ submissions }) => submissions.filter(({ state }) => state === 'queued').length,
  );
}
