import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type ClassDayPage, listClassDaysOptions, type School } from '@/services/api/generated';
import { addClassYears } from '@/utils/formatting/reports';

export function useClassDays(school: School, date?: string): UseQueryResult<ClassDayPage, unknown> {
  return useScreenQuery({
    ...listClassDaysOptions({ query: { school_id: school.id, date } }),
    select: (page) => ({ ...page, items: addClassYears(page.items, school.country) }),
  });
}
