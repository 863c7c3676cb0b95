import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { NextFollowUp } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';

export function NextFollowUpBadge({ followUp }: { followUp: NextFollowUp }): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(followUp.date, 'short');
  return followUp.is_due ? (
    <Badge icon="alarm" tone="danger" label={t('alerts.status.due', { date })} className="shrink" />
  ) : (
    <Badge icon="calendar" label={t('alerts.status.planned', { date })} className="shrink" />
  );
}
