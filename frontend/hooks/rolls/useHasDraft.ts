import { selectDraftStatuses, useRollQueueStore } from '@/stores/rollQueueStore';
import type { Lesson } from '@/utils/domain/rolls';

export function useHasDraft(lesson: Lesson): boolean {
  return useRollQueueStore((state) => selectDraftStatuses(state, lesson) !== undefined);
}
