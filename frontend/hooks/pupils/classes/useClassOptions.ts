import { useSchool } from '@/hooks/useMembership';
import { formatSchoolYear } from '@/utils/formatting/schoolYears';

import { useClasses } from './useClasses';

/** The classes that can take pupils, as the options of a select field. */
export function useClassOptions(
  schoolId: string,
  minimumYear = 0,
): { value: string; label: string; description: string }[] {
  const { country } = useSchool(schoolId);
  const { data: classes = [] } = useClasses(schoolId);
  return classes
    .filter(({ archived, year }) => !archived && year >= minimumYear)
    .map(({ id, name, year }) => ({
      value: id,
      label: name,
      description: formatSchoolYear(year, country),
    }));
}
