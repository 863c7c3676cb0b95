import { usePermissions } from '@/hooks/usePermissions';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type CaseCounts, getCaseCountsOptions } from '@/services/api/generated';

/** Undefined until loaded, and for a member who does not work on cases. */
export function useCaseCounts(schoolId: string): CaseCounts | undefined {
  const enabled = usePermissions(schoolId).can('workOnCases');
  const options = getCaseCountsOptions({ query: { school_id: schoolId } });
  const { data } = useScreenQuery({ ...options, enabled });
  return enabled ? data : undefined;
}
