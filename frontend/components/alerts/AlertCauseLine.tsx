import type { ReactElement } from 'react';

import type { Alert } from '@/services/api/generated';
import { describeAlertCause } from '@/utils/domain/alerts';

import { ReasonLine } from './ReasonLine';

const KIND_ICONS = { repeated_absence: 'repeat', low_rate: 'trending-down' } as const;

export function AlertCauseLine({ alert }: { alert: Alert }): ReactElement {
  const riskTone = alert.pupil.risk === 'high' ? 'danger' : 'warning';
  return (
    <ReasonLine
      icon={KIND_ICONS[alert.kind]}
      tone={alert.state === 'resolved' ? 'muted' : riskTone}
      text={describeAlertCause(alert)}
    />
  );
}
