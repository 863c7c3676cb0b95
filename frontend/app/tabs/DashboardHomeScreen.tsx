import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FollowUpFirstSection } from '@/components/alerts/FollowUpFirstSection';
import { NotificationOptInCard } from '@/components/notifications/NotificationOptInCard';
import {
  DashboardFigures,
  DashboardSkeleton,
} from '@/components/reports/dashboard/DashboardFigures';
import { PendingDecisionList } from '@/components/reports/dashboard/PendingDecisionList';
import { SchoolSwitcher } from '@/components/reports/dashboard/SchoolSwitcher';
import { SetupChecklist } from '@/components/reports/dashboard/SetupChecklist';
import { DashboardPrintButton } from '@/components/reports/printing/DashboardPrintButton';
import { PendingSyncChip } from '@/components/rolls/sync/PendingSyncChip';
import { CalendarNotice } from '@/components/schools/calendar/CalendarNotice';
import { QueryBoundary, ScreenScrollView, TabScreen } from '@/components/ui';
import { useDashboard } from '@/hooks/reports/dashboard/useDashboard';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';
import { setActiveMember } from '@/stores/sessionStore';
import { formatDate } from '@/utils/formatting/dates';
import { getGreetingName } from '@/utils/formatting/names';
import { capitalizeText } from '@/utils/formatting/text';

export function DashboardHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const { school } = membership;
  const { can } = usePermissions();
  const today = useSchoolToday();
  const query = useDashboard(school.id);
  const syncSubtitle = useSyncSubtitle(query, capitalizeText(formatDate(today, 'short')));
  const subtitle = query.data?.setup
    ? t('dashboard.welcome', { name: getGreetingName(membership.display_name) })
    : syncSubtitle;

  function openAlerts(): void {
    if (can('manageAlerts')) navigation.navigate('Tabs', { screen: 'Alerts' });
    else navigation.navigate('SchoolAlerts', { schoolId: school.id });
  }

  return (
    <TabScreen
      title={school.name}
      subtitle={subtitle}
      action={
        <View className="flex-row items-center gap-2">
          <PendingSyncChip />
          <DashboardPrintButton school={school} query={query} />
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
            {dashboard.setup ? (
              <SetupChecklist progress={dashboard.setup} />
            ) : (
              <DashboardFigures school={school} dashboard={dashboard} onOpenAlerts={openAlerts} />
            )}
            {dashboard.pending_decisions && (
              <PendingDecisionList counts={dashboard.pending_decisions} />
            )}
            {!dashboard.setup && (
              <>
                <FollowUpFirstSection schoolId={school.id} />
                <NotificationOptInCard />
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
