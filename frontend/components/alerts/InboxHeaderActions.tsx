import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FollowUpPriorityButton } from '@/components/cases/FollowUpPriorityButton';
import { IconButton } from '@/components/ui';
import type { AlertInboxState } from '@/hooks/alerts/useAlertInbox';
import { canActOnAlert } from '@/utils/domain/alerts';

export function InboxHeaderActions({ inbox }: { inbox: AlertInboxState }): ReactElement {
  const { t } = useTranslation();
  const { isSelecting, selectAlerts, stopSelecting } = inbox.selection;
  if (isSelecting) {
    return (
      <IconButton icon="close" label={t('alerts.inbox.stopSelecting')} onPress={stopSelecting} />
    );
  }
  const selectableGroups = inbox.groups.filter(([alert]) => canActOnAlert(alert));
  return (
    <View className="flex-row gap-2">
      {inbox.tab === 'unresolved' && selectableGroups.length > 1 && (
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
