import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type Dashboard, getDashboardOptions } from '@/services/api/generated';

export function useDashboard(schoolId: string): UseQueryResult<Dashboard, unknown> {
  return useScreenQuery(getDashboardOptions({ query: { school_id: schoolId } }));
}
