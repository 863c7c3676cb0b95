import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { ClassGapSection } from '@/components/reports/analysis/ClassGapSection';
import {
  DashboardFigures,
  DashboardSkeleton,
} from '@/components/reports/dashboard/DashboardFigures';
import { FollowUpSummary } from '@/components/reports/dashboard/FollowUpSummary';
import { DashboardPrintButton } from '@/components/reports/printing/DashboardPrintButton';
import { CalendarNotice } from '@/components/schools/calendar/CalendarNotice';
import { QueryBoundary, ScreenScrollView, StackScreen } from '@/components/ui';
import { useDashboard } from '@/hooks/reports/dashboard/useDashboard';
import { useSchool } from '@/hooks/useMembership';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';

export function SchoolOverviewScreen({ route }: ScreenProps<'SchoolOverview'>): ReactElement {
  const { schoolId, selection = { period: 'term' } } = route.params;
  const school = useSchool(schoolId);
  const query = useDashboard(schoolId);
  const subtitle = useSyncSubtitle(query, school.city);

  return (
    <StackScreen
      title={school.name}
      subtitle={subtitle}
      action={<DashboardPrintButton school={school} query={query} />}
    >
      <QueryBoundary query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <ScreenScrollView>
            <CalendarNotice schoolId={schoolId} />
            <DashboardFigures school={school} dashboard={dashboard} />
            <ClassGapSection schoolId={schoolId} selection={selection} />
            <FollowUpSummary schoolId={schoolId} dashboard={dashboard} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
