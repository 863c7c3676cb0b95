import { useOfflineStore } from '@/hooks/useOfflineStore';
import { selectDraftStatuses } from '@/services/offline/selectors';
import type { Lesson } from '@/utils/domain/rolls';

export function useHasDraft(lesson: Lesson): boolean {
  return useOfflineStore((state) => selectDraftStatuses(state, lesson) !== undefined);
}
