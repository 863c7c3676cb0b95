import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionRequestForm } from '@/components/accounts/settings/DeletionRequestForm';
import { QueryBoundary, SkeletonRows, StackScreen } from '@/components/ui';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getMemberListOptions } from '@/services/queries/members';
import { joinDetails } from '@/utils/formatting/text';

export function RequestDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { school, role } = useMembership();
  const canNameSuccessor = usePermissions().can('manageMembers');
  const staffQuery = useScreenQuery({
    ...getMemberListOptions({ school_id: school.id, is_staff: true }),
    enabled: canNameSuccessor,
  });

  return (
    <StackScreen
      title={t('settings.deletion.label')}
      subtitle={joinDetails(school.name, t(`common.role.${role}`))}
    >
      {canNameSuccessor ? (
        <QueryBoundary query={staffQuery} skeleton={<SkeletonRows rowCount={3} isOutlined />}>
          {(staff) => <DeletionRequestForm staff={staff} />}
        </QueryBoundary>
      ) : (
        <DeletionRequestForm staff={[]} />
      )}
    </StackScreen>
  );
}
