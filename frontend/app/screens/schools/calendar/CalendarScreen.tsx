import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarPeriodSection } from '@/components/schools/calendar/CalendarPeriodSection';
import { TermProgressCard } from '@/components/schools/calendar/TermProgressCard';
import {
  QueryBoundary,
  ScreenScrollView,
  SkeletonBlock,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { findCalendarPeriod } from '@/utils/domain/lessons';

const SKELETON = (
  <>
    <SkeletonBlock className="h-36 rounded-card" />
    <SkeletonBlock className="my-4 h-4 w-1/4 rounded-full" />
    <SkeletonRows isOutlined rowCount={4} />
  </>
);

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const today = useSchoolToday();
  const calendar = useCalendar(school.id);
  const currentTerm = findCalendarPeriod(calendar.data?.terms ?? [], today);

  return (
    <StackScreen title={t('calendar.title')} subtitle={school.name}>
      <QueryBoundary query={calendar} skeleton={SKELETON}>
        {({ terms, closures }) => (
          <ScreenScrollView>
            {currentTerm && <TermProgressCard term={currentTerm} today={today} />}
            <CalendarPeriodSection kind="terms" periods={terms} />
            <CalendarPeriodSection kind="closures" periods={closures} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
