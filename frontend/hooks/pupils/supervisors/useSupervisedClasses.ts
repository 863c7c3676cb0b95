import { useHomeSources } from '@/hooks/rolls/useTeacherHome';
import type { QueryState } from '@/services/api/combineQueries';
import type { LocalDateTime } from '@/utils/domain/dates';
import { listSupervisedClasses, type SupervisedClass } from '@/utils/domain/supervisedClasses';

export function useSupervisedClasses(
  date: string,
  now: LocalDateTime,
): QueryState<SupervisedClass[]> {
  const { data: sources, ...downloadState } = useHomeSources(now);
  return { ...downloadState, data: sources && listSupervisedClasses(sources, date) };
}
