import { useClassDays } from '@/hooks/reports/dashboard/useClassDays';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { combineQueries, type QueryState } from '@/services/api/combineQueries';
import { getGenderOutcomesOptions } from '@/services/api/generated';
import type { DashboardDocumentData } from '@/utils/documents/dashboardDocument';

/** How much older than the dashboard a cached table may be and still print under its time. */
const MAX_TABLE_LAG_MS = 5 * 60_000;

/** Has data only when both tables are about as recent as the dashboard. */
export function useDashboardTables({
  school,
  dashboard,
  updatedAt,
}: DashboardDocumentData): QueryState<DashboardDocumentData['tables']> {
  const classDays = useClassDays(school, dashboard.date);
  const outcomes = useScreenQuery(getGenderOutcomesOptions({ query: { school_id: school.id } }));
  const queries = [classDays, outcomes];
  const isRecent = queries.every((query) => updatedAt - query.dataUpdatedAt <= MAX_TABLE_LAG_MS);
  const tables = classDays.data &&
    outcomes.data && { classDays: classDays.data, outcomes: outcomes.data };
  return combineQueries(queries, isRecent ? tables : undefined);
}
