import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, SwitchRow } from '@/components/ui';
import { usePushActions } from '@/hooks/notifications/usePushActions';
import { usePushStatus } from '@/hooks/notifications/usePushStatus';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { requestConfirmation } from '@/stores/confirmationStore';

export function NotificationSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { phone, sms_enabled } = useMembership();
  const { can } = usePermissions();
  const status = usePushStatus();
  const actions = usePushActions();

  async function handleChange(isEnabled: boolean): Promise<void> {
    if (actions.isPending) return;
    if (!isEnabled) return actions.disableNotifications();
    const isConfirmed = await requestConfirmation({
      title: t('notifications.optInTitle'),
      message: `${actions.explanation} ${t('notifications.contentNotice')}`,
      confirmLabel: t('notifications.turnOnLabel'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) actions.enableNotifications();
  }

  if (status === 'denied') {
    return (
      <ListRow
        title={t('notifications.title')}
        subtitle={t('notifications.status.denied')}
        leading={<IconCircle name="notifications-off" tone="warning" />}
        onPress={actions.offerSystemSettings}
      />
    );
  }
  const usesSms = status === 'disabled' && can('receiveSms') && phone !== null && sms_enabled;
  return (
    <SwitchRow
      title={t('notifications.title')}
      subtitle={t(`notifications.status.${usesSms ? 'disabledWithSms' : status}`)}
      leading={<IconCircle name="notifications" />}
      value={status === 'enabled'}
      onChange={handleChange}
    />
  );
}
