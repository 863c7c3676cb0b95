import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { AlertInbox } from '@/components/alerts/AlertInbox';
import { InboxHeaderActions } from '@/components/alerts/InboxHeaderActions';
import { StackScreen } from '@/components/ui';
import { useAlertInbox } from '@/hooks/alerts/useAlertInbox';
import { useSchool } from '@/hooks/useMembership';
import { joinDetails } from '@/utils/formatting/text';

export function SchoolAlertsScreen({ route }: ScreenProps<'SchoolAlerts'>): ReactElement {
  const { t } = useTranslation();
  const { schoolId } = route.params;
  const school = useSchool(schoolId);
  const inbox = useAlertInbox(schoolId);

  return (
    <StackScreen
      title={t('common.tabs.Alerts')}
      subtitle={joinDetails(school.name, inbox.totalLabel)}
      action={<InboxHeaderActions inbox={inbox} />}
    >
      <AlertInbox inbox={inbox} />
    </StackScreen>
  );
}
