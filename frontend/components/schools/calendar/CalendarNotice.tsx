import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/schools/PromptCard';
import { Notice } from '@/components/ui';
import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { findCalendarPeriod } from '@/utils/domain/lessons';
import { formatDate } from '@/utils/formatting/dates';

/** Says why no roll is expected today. It renders nothing on a school day. */
export function CalendarNotice({ schoolId }: { schoolId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const today = useSchoolToday(schoolId);
  const { data: calendar } = useCalendar(schoolId);
  if (!calendar) return null;

  const closure = findCalendarPeriod(calendar.closures, today);
  const term = calendar.terms.find(({ end_date }) => end_date >= today);
  return (
    <>
      {closure && (
        <Notice
          icon="sunny"
          tone="info"
          title={`${closure.name}.`}
          message={
            closure.end_date === today
              ? t('calendar.closedToday')
              : t('calendar.closedUntil', { date: formatDate(closure.end_date, 'long') })
          }
        />
      )}
      {!closure && term && term.start_date > today && (
        <Notice
          icon="calendar"
          tone="info"
          message={t('calendar.betweenTerms', {
            name: term.name,
            date: formatDate(term.start_date, 'long'),
          })}
        />
      )}
      {!term && can('manageCalendar') && (
        <PromptCard
          title={t('calendar.termEndedTitle')}
          message={t('calendar.termEndedMessage')}
          actionLabel={t('calendar.addNextTerm')}
          onPress={() => navigation.navigate('CalendarPeriodForm', { kind: 'terms' })}
        />
      )}
    </>
  );
}
