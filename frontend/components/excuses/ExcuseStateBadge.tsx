import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { ExcuseSummary } from '@/services/api/generated';
import { getExcuseDisplayState } from '@/utils/domain/excuses';

const TONES = { pending: 'warning', accepted: 'info', declined: 'muted', undone: 'muted' } as const;

export function ExcuseStateBadge({ excuse }: { excuse: ExcuseSummary }): ReactElement {
  const { t } = useTranslation();
  const state = getExcuseDisplayState(excuse);
  return <Badge label={t(`excuses.state.${state}`)} tone={TONES[state]} />;
}
