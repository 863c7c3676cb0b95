import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type CancelledLessonPage,
  countMissingRollsByTeacher,
  countMissingRollsByTeacherQueryKey,
  listLessonCancellationsInfiniteOptions,
  listMissingRollsInfiniteOptions,
  type MissingRollPage,
  type TeacherMissingRollCount,
} from '@/services/api/generated';
import { cursorPagination, getFullListOptions } from '@/services/api/pagination';

const PAGE_SIZE = 50;

export interface MissingRollFilter {
  school_id: string;
  start_date: string;
}

export function useMissingRolls(
  filter: MissingRollFilter,
  teacherMemberId?: string,
): UseInfiniteQueryResult<InfiniteData<MissingRollPage>> {
  const query = { ...filter, teacher_member_id: teacherMemberId, limit: PAGE_SIZE };
  return useScreenInfiniteQuery({
    ...listMissingRollsInfiniteOptions({ query }),
    ...cursorPagination,
  });
}

export function useMissingRollCounts(
  filter: MissingRollFilter,
): UseQueryResult<TeacherMissingRollCount[]> {
  return useScreenQuery(
    getFullListOptions(countMissingRollsByTeacher, countMissingRollsByTeacherQueryKey, filter),
  );
}

export function useCancelledLessons(
  filter: MissingRollFilter,
): UseInfiniteQueryResult<InfiniteData<CancelledLessonPage>> {
  return useScreenInfiniteQuery({
    ...listLessonCancellationsInfiniteOptions({ query: { ...filter, limit: PAGE_SIZE } }),
    ...cursorPagination,
  });
}
