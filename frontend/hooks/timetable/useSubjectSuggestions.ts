import { useTranslation } from 'react-i18next';

import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listSubjectsOptions } from '@/services/api/generated';
import { matchesSearch } from '@/utils/formatting/names';

/** The school's subjects that match search, most frequent first, then other common ones. */
export function useSubjectSuggestions(search: string): string[] {
  const { t } = useTranslation();
  const { data } = useScreenQuery(listSubjectsOptions({ query: { school_id: useSchool().id } }));
  const schoolSubjects = [...(data?.items ?? [])]
    .sort((first, second) => second.slot_count - first.slot_count)
    .map(({ name }) => name);
  const commonSubjects = t('timetable.commonSubjects', { returnObjects: true });
  const subjects = [...new Set([...schoolSubjects, ...commonSubjects])];
  // A selected suggestion leaves the others in view, so that a wrong tap takes one tap to undo.
  return subjects.includes(search)
    ? subjects
    : subjects.filter((subject) => matchesSearch(subject, search));
}
