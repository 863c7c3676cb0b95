import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionRequestForm } from '@/components/accounts/settings/DeletionRequestForm';
import { QueryBoundary, SkeletonRows, StackScreen } from '@/components/ui';
import { getMemberListOptions } from '@/hooks/members/useMembers';
import { useMembership } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { joinDetails } from '@/utils/formatting/text';

export function RequestDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { school, role } = useMembership();
  const isAdmin = role === 'admin';
  const staffQuery = useScreenQuery({
    ...getMemberListOptions({ school_id: school.id, is_staff: true }),
    enabled: isAdmin,
  });

  return (
    <StackScreen
      title={t('settings.deletion.label')}
      subtitle={joinDetails(school.name, t(`common.role.${role}`))}
    >
      {isAdmin ? (
        <QueryBoundary query={staffQuery} skeleton={<SkeletonRows rowCount={3} isOutlined />}>
          {(staff) => <DeletionRequestForm staff={staff} />}
        </QueryBoundary>
      ) : (
        <DeletionRequestForm staff={[]} />
      )}
    </StackScreen>
  );
}
