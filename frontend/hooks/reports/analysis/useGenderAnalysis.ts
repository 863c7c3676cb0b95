import type { UseQueryResult } from '@tanstack/react-query';

import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type GenderAnalysis, getGenderAnalysisOptions } from '@/services/api/generated';
import type { PeriodSelection } from '@/utils/domain/reports';
import { addClassYears } from '@/utils/formatting/reports';

export function useGenderAnalysis(
  schoolId: string,
  selection: PeriodSelection,
): UseQueryResult<GenderAnalysis, unknown> {
  const { country } = useSchool(schoolId);
  return useScreenQuery({
    ...getGenderAnalysisOptions({ query: { school_id: schoolId, ...selection } }),
    select: (analysis) => ({ ...analysis, classes: addClassYears(analysis.classes, country) }),
  });
}
