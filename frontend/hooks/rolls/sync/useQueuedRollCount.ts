import { useOfflineStore } from '@/hooks/useOfflineStore';
import { selectQueuedSubmissions } from '@/services/offline/selectors';

/** The number of rolls that wait on this phone to be sent. */
export function useQueuedRollCount(): number {
  return useOfflineStore((store) => selectQueuedSubmissions(store).length);
}
