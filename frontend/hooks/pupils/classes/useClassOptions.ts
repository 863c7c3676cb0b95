import { useQuery } from '@tanstack/react-query';

import { useSchool } from '@/hooks/useMembership';
import { getClassListOptions } from '@/services/queries/pupils';
import { formatSchoolYear } from '@/utils/formatting/schoolYears';

interface ClassOption {
  value: string;
  label: string;
  description: string;
}

/** The classes that can take pupils, as the options of a select field. */
export function useClassOptions(schoolId: string, minimumYear = 0): ClassOption[] {
  const { country } = useSchool(schoolId);
  // A sheet's content has no route, which useScreenQuery needs.
  const { data: classes = [] } = useQuery(getClassListOptions(schoolId));
  return classes
    .filter(({ archived, year }) => !archived && year >= minimumYear)
    .map(({ id, name, year }) => ({
      value: id,
      label: name,
      description: formatSchoolYear(year, country),
    }));
}
