import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import {
  compareSchoolsOptions,
  getDistrictReturnOptions,
  type SchoolReturn,
  type SchoolSummaryPage,
} from '@/services/api/generated';
import type { PeriodSelection } from '@/utils/domain/reports';
import { isReturnOrder, type SchoolOrder, sortSchools } from '@/utils/domain/schoolOrder';

export interface SortedSchools {
  query: QueryState<SchoolSummaryPage>;
  returnsBySchoolId: Map<string, SchoolReturn>;
}

/** Requests the district return, which is slower than the comparison, only to sort by it. */
export function useSchoolComparison(
  selection: PeriodSelection,
  order: SchoolOrder,
): { query: QueryState<SchoolSummaryPage>; sortedSchools: SortedSchools } {
  const needsReturn = isReturnOrder(order);
  const query = useScreenQuery(compareSchoolsOptions({ query: selection }));
  const returnQuery = useScreenQuery({
    ...getDistrictReturnOptions({ query: selection }),
    enabled: needsReturn,
  });
  const returnsBySchoolId = new Map(returnQuery.data?.items.map((item) => [item.school_id, item]));
  const sortedComparison =
    query.data && (!needsReturn || returnQuery.data)
      ? { ...query.data, items: sortSchools(query.data.items, order, returnsBySchoolId) }
      : undefined;
  const sortedQuery = combineQueries(
    needsReturn ? [query, returnQuery] : [query],
    sortedComparison,
  );
  return { query, sortedSchools: { query: sortedQuery, returnsBySchoolId } };
}
