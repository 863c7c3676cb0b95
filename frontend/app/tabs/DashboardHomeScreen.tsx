import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessagesButton } from '@/components/messages/MessagesButton';
import { NotificationOptInCard } from '@/components/notifications/NotificationOptInCard';
import { AbsentTodayRow } from '@/components/reports/dashboard/AbsentTodayRow';
import {
  DashboardFigures,
  DashboardSkeleton,
} from '@/components/reports/dashboard/DashboardFigures';
import { FollowUpSummary } from '@/components/reports/dashboard/FollowUpSummary';
import { PendingDecisionList } from '@/components/reports/dashboard/PendingDecisionList';
import { SchoolSwitcher } from '@/components/reports/dashboard/SchoolSwitcher';
import { SetupChecklist } from '@/components/reports/dashboard/SetupChecklist';
import { SchoolYearPrompt, SmsPrompt } from '@/components/reports/dashboard/SetupPrompts';
import { DashboardPrintButton } from '@/components/reports/printing/DashboardPrintButton';
import { PendingSyncChip } from '@/components/rolls/sync/PendingSyncChip';
import { CalendarNotice } from '@/components/schools/calendar/CalendarNotice';
import { QueryBoundary, ScreenScrollView, TabScreen } from '@/components/ui';
import { useDashboard } from '@/hooks/reports/dashboard/useDashboard';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';
import type { Dashboard, School } from '@/services/api/generated';
import { setActiveMember } from '@/stores/sessionStore';
import { formatDate } from '@/utils/formatting/dates';
import { getGreetingName } from '@/utils/formatting/names';
import { capitalizeText } from '@/utils/formatting/text';

interface HomeContentProps {
  school: School;
  dashboard: Dashboard;
}

function HomeContent({ school, dashboard }: HomeContentProps): ReactElement {
  const { can } = usePermissions();
  const { setup, pending_decisions: counts } = dashboard;
  const pendingDecisions = counts && (
    <PendingDecisionList
      schoolId={school.id}
      counts={counts}
      missingRollCount={setup?.missing_roll_count}
    />
  );

  if (setup) {
    return (
      <>
        {pendingDecisions}
        <SetupChecklist progress={setup} hasPendingRolls={Boolean(counts?.roll_count)} />
      </>
    );
  }
  return (
    <>
      {can('managePupils') && <SchoolYearPrompt lastRollDate={dashboard.last_roll_date} />}
      <DashboardFigures school={school} dashboard={dashboard} />
      {can('excuseAbsence') && dashboard.absent_pupil_count > 0 && (
        <AbsentTodayRow schoolId={school.id} />
      )}
      {pendingDecisions}
      {can('manageMembers') && <SmsPrompt />}
      <FollowUpSummary schoolId={school.id} dashboard={dashboard} />
      <NotificationOptInCard />
    </>
  );
}

export function DashboardHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { school } = membership;
  const { can } = usePermissions();
  const today = useSchoolToday();
  const query = useDashboard(school.id);
  const syncSubtitle = useSyncSubtitle(query, capitalizeText(formatDate(today, 'short')));
  const subtitle = query.data?.setup
    ? t('dashboard.welcome', { name: getGreetingName(membership.display_name) })
    : syncSubtitle;

  return (
    <TabScreen
      title={school.name}
      subtitle={subtitle}
      hasSecondAction={can('exchangeMessages')}
      action={
        <View className="flex-row items-center gap-2">
          <PendingSyncChip />
          <DashboardPrintButton school={school} query={query} />
          {can('exchangeMessages') && <MessagesButton />}
        </View>
      }
    >
      <SchoolSwitcher
        label={t('dashboard.switchSchool')}
        schoolId={school.id}
        onChange={({ id }) => setActiveMember(id)}
      />
      <QueryBoundary query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <ScreenScrollView>
            <CalendarNotice schoolId={school.id} />
            <HomeContent school={school} dashboard={dashboard} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
