import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';

import { FollowUpPreview } from './FollowUpPreview';

/** Renders nothing for a teacher who supervises no class. */
export function OwnFollowUpsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { id, school_id } = useMembership();
  const { can } = usePermissions();
  if (!can('workOnCases')) return null;
  return (
    <FollowUpPreview
      title={t('cases.list.ownTitle')}
      emptyMessage={t('cases.list.noOwnCases')}
      schoolId={school_id}
      assigneeId={id}
    />
  );
}
