import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertInbox } from '@/components/alerts/AlertInbox';
import { FollowUpPriorityButton } from '@/components/alerts/FollowUpPriorityButton';
import { IconButton, TabScreen } from '@/components/ui';
import { type AlertInboxState, useAlertInbox } from '@/hooks/alerts/useAlertInbox';
import { useMembership } from '@/hooks/useMembership';

function HeaderActions({ inbox }: { inbox: AlertInboxState }): ReactElement {
  const { t } = useTranslation();
  const { isSelecting, selectAlerts, stopSelecting } = inbox.selection;
  if (isSelecting) {
    return (
      <IconButton icon="close" label={t('alerts.inbox.stopSelecting')} onPress={stopSelecting} />
    );
  }
  return (
    <View className="flex-row gap-2">
      {inbox.tab === 'unresolved' && inbox.items.length > 1 && (
        <IconButton
          icon="checkbox-outline"
          label={t('alerts.inbox.select')}
          onPress={() => selectAlerts([])}
        />
      )}
      <FollowUpPriorityButton schoolId={inbox.schoolId} />
    </View>
  );
}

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
      action={<HeaderActions inbox={inbox} />}
    >
      <AlertInbox inbox={inbox} />
    </TabScreen>
  );
}
