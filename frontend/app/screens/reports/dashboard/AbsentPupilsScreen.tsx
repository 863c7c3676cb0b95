import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { AbsentPupilList } from '@/components/reports/dashboard/AbsentPupilList';
import { QueryBoundary, SkeletonCards, StackScreen } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';
import { listAbsentPupilsOptions } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';

export function AbsentPupilsScreen({ route }: ScreenProps<'AbsentPupils'>): ReactElement {
  const { t } = useTranslation();
  const { schoolId } = route.params;
  const today = useSchoolToday(schoolId);
  const query = useScreenQuery(listAbsentPupilsOptions({ query: { school_id: schoolId } }));
  const pupilCount = query.data && t('common.pupilCount', { count: query.data.items.length });
  const subtitle = useSyncSubtitle(query, pupilCount);
  // A cached list can be that of an earlier day.
  const date = query.data?.date ?? today;
  const title =
    date === today
      ? t('dashboard.absences.todayTitle')
      : t('dashboard.absences.dateTitle', { date: formatDate(date, 'dayMonth') });

  return (
    <StackScreen title={title} subtitle={subtitle}>
      <QueryBoundary query={query} skeleton={<SkeletonCards cardCount={3} />}>
        {(page) => <AbsentPupilList page={page} />}
      </QueryBoundary>
    </StackScreen>
  );
}
