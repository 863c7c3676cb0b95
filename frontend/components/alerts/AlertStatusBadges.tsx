import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui';
import type { Alert } from '@/services/api/generated';
import { joinDetails } from '@/utils/formatting/text';

import { NextFollowUpBadge } from './NextFollowUpBadge';

const STATE_STYLES = {
  open: { icon: 'notifications', tone: 'muted' },
  acknowledged: { icon: 'eye', tone: 'accent' },
  resolved: { icon: 'checkmark-circle', tone: 'success' },
} as const;

export function AlertStatusBadges({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { state, resolution_reason, notes, next_follow_up } = alert;
  const noteCount = notes?.length ?? 0;
  const label = joinDetails(
    t(`alerts.status.${state === 'resolved' ? (resolution_reason ?? 'manual') : state}`),
    noteCount > 0 && t('alerts.status.noteCount', { count: noteCount }),
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge {...STATE_STYLES[state]} label={label} className="shrink" />
      {next_follow_up && <NextFollowUpBadge followUp={next_follow_up} />}
    </View>
  );
}
