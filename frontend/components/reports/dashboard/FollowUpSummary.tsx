import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpPreview } from '@/components/cases/FollowUpPreview';
import { Notice } from '@/components/ui';
import type { Dashboard } from '@/services/api/generated';

interface FollowUpSummaryProps {
  schoolId: string;
  dashboard: Dashboard;
}

/** Without pupils or rolls, an empty follow-up list would be mistaken for a good result. */
export function FollowUpSummary({ schoolId, dashboard }: FollowUpSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { has_enrolled_pupils, last_roll_date } = dashboard;
  if (has_enrolled_pupils && last_roll_date) return <FollowUpPreview schoolId={schoolId} />;
  const message = t(has_enrolled_pupils ? 'dashboard.setup.message' : 'dashboard.noPupils');
  return <Notice icon="information-circle" tone="muted" message={message} />;
}
