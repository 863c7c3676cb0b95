import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import {
  type ClassSummary,
  listPupils,
  listPupilsQueryKey,
  type Pupil,
} from '@/services/api/generated';
import { getFullListOptions } from '@/services/api/pagination';

import { useClassSummary } from './useClasses';

export interface ClassWithPupils {
  classGroup: ClassSummary;
  enrolledPupils: Pupil[];
  withdrawnPupils: Pupil[];
}

export function useClassWithPupils(classId: string): QueryState<ClassWithPupils> {
  const query = { class_id: classId, filter: 'all' } as const;
  const classQuery = useClassSummary(classId);
  const pupilsQuery = useScreenQuery(getFullListOptions(listPupils, listPupilsQueryKey, query));
  const { data: classGroup } = classQuery;
  const { data: pupils } = pupilsQuery;

  const data = classGroup &&
    pupils && {
      classGroup,
      enrolledPupils: pupils.filter((pupil) => !pupil.withdrawn),
      withdrawnPupils: pupils.filter((pupil) => pupil.withdrawn),
    };
  return combineQueries([classQuery, pupilsQuery], data);
}
