import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import type { AlertInboxState } from '@/hooks/alerts/useAlertInbox';
import { usePermissions } from '@/hooks/usePermissions';

export function InboxHeaderActions({ inbox }: { inbox: AlertInboxState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schoolId, tab, groups } = inbox;
  const { can } = usePermissions(schoolId);
  const { isSelecting, selectAlerts, stopSelecting } = inbox.selection;
  if (isSelecting) {
    return (
      <IconButton icon="close" label={t('alerts.inbox.stopSelecting')} onPress={stopSelecting} />
    );
  }
  return (
    <View className="flex-row gap-2">
      {can('manageAlerts') && tab === 'unresolved' && groups.length > 1 && (
        <IconButton
          icon="checkbox-outline"
          label={t('alerts.inbox.select')}
          onPress={() => selectAlerts([])}
        />
      )}
      <IconButton
        icon="flag-outline"
        label={t('cases.list.title')}
        onPress={() => navigation.navigate('FollowUpPriority', { schoolId })}
      />
    </View>
  );
}
