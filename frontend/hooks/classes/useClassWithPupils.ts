import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type ClassSummary,
  listPupils,
  listPupilsQueryKey,
  type Pupil,
} from '@/services/api/generated';
import { createFullListQuery } from '@/services/api/pagination';

import { useClassSummary } from './useClasses';

export interface ClassWithPupils {
  classGroup: ClassSummary;
  enrolledPupils: Pupil[];
  withdrawnPupils: Pupil[];
}

interface ClassWithPupilsQuery {
  data: ClassWithPupils | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => unknown;
}

export function useClassWithPupils(classId: string): ClassWithPupilsQuery {
  const query = { class_id: classId, filter: 'all' } as const;
  const classQuery = useClassSummary(classId);
  const pupilsQuery = useScreenQuery({
    queryKey: [...listPupilsQueryKey({ query }), 'all'],
    queryFn: createFullListQuery(listPupils, query),
  });
  const { data: classGroup } = classQuery;
  const { data: pupils } = pupilsQuery;

  return {
    data:
      classGroup && pupils
        ? {
            classGroup,
            enrolledPupils: pupils.filter((pupil) => !pupil.withdrawn),
            withdrawnPupils: pupils.filter((pupil) => pupil.withdrawn),
          }
        : undefined,
    dataUpdatedAt: Math.min(classQuery.dataUpdatedAt, pupilsQuery.dataUpdatedAt),
    error: classQuery.error ?? pupilsQuery.error,
    refetch: () => Promise.all([classQuery.refetch(), pupilsQuery.refetch()]),
  };
}
