import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Text } from '@/components/ui';
import { usePushActions } from '@/hooks/notifications/usePushActions';
import { usePushOptIn, usePushStatus } from '@/hooks/notifications/usePushStatus';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { usePermissions } from '@/hooks/usePermissions';

/** Shown to a member who can get pushes, until they answer it. */
export function NotificationOptInCard(): ReactElement | null {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { can } = usePermissions();
  const isOptedIn = usePushOptIn();
  const status = usePushStatus();
  const actions = usePushActions();
  if (isOptedIn !== undefined || !can('exchangeMessages')) return null;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isNarrow && <IconCircle name="notifications" />}
        <View className="flex-1">
          <Text variant="row" role="heading">
            {t('notifications.optInTitle')}
          </Text>
          <Text variant="secondary">{actions.explanation}</Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="text"
          label={t('common.notNow')}
          onPress={actions.declineNotifications}
          className="flex-1"
        />
        <Button
          isCompact
          variant="secondary"
          label={t('notifications.turnOn')}
          accessibilityLabel={t('notifications.turnOnLabel')}
          isBusy={actions.isPending}
          onPress={status === 'denied' ? actions.offerSystemSettings : actions.enableNotifications}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
