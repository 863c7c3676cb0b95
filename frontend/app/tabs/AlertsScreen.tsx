import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertInbox } from '@/components/alerts/AlertInbox';
import { InboxHeaderActions } from '@/components/alerts/InboxHeaderActions';
import { TabScreen } from '@/components/ui';
import { useAlertInbox } from '@/hooks/alerts/useAlertInbox';
import { useMembership } from '@/hooks/useMembership';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const { school } = useMembership();
  const inbox = useAlertInbox(school.id);
  return (
    <TabScreen
      title={t('common.tabs.Alerts')}
      subtitle={
        inbox.totalLabel ? t('alerts.inbox.subtitle', { total: inbox.totalLabel }) : school.name
      }
      action={<InboxHeaderActions inbox={inbox} />}
    >
      <AlertInbox inbox={inbox} />
    </TabScreen>
  );
}
