import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/hooks/useMembership';

import { FollowUpPreview } from './FollowUpPreview';

export function OwnFollowUpsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { id, school_id } = useMembership();
  return (
    <FollowUpPreview
      title={t('cases.list.ownTitle')}
      emptyMessage={t('cases.list.noOwnCases')}
      schoolId={school_id}
      assigneeId={id}
    />
  );
}
