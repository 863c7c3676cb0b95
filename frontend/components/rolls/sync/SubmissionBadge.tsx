import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

import { SUBMISSION_STYLES } from './submissionStyles';

export function SubmissionBadge({
  state,
}: {
  state: keyof typeof SUBMISSION_STYLES;
}): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`sync.state.${state}`)} {...SUBMISSION_STYLES[state]} />;
}
