import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type GenderAnalysis, getGenderAnalysisOptions } from '@/services/api/generated';
import type { PeriodSelection } from '@/utils/domain/reports';

export function useGenderAnalysis(
  schoolId: string,
  selection: PeriodSelection,
): UseQueryResult<GenderAnalysis, unknown> {
  return useScreenQuery(getGenderAnalysisOptions({ query: { school_id: schoolId, ...selection } }));
}
