import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

import { STATE_STYLES } from './stateStyles';

export function SubmissionBadge({ state }: { state: keyof typeof STATE_STYLES }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`sync.state.${state}`)} {...STATE_STYLES[state]} />;
}
