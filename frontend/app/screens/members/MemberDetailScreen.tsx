import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ChildrenSection } from '@/components/members/ChildrenSection';
import { MemberActionsButton } from '@/components/members/MemberActionsButton';
import { MemberProfile } from '@/components/members/MemberProfile';
import { TeacherSlotsSection } from '@/components/members/TeacherSlotsSection';
import {
  EmptyState,
  QueryBoundary,
  ScreenScrollView,
  SkeletonBlock,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { hasErrorCode } from '@/services/api/errors';
import { getMemberOptions } from '@/services/api/generated';

const SKELETON = (
  <>
    <SkeletonBlock className="size-[72px] self-center rounded-full" />
    <SkeletonBlock className="mb-8 h-6 w-1/2 self-center rounded-full" />
    <SkeletonRows rowCount={4} isOutlined />
  </>
);

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery(getMemberOptions({ path: { member_id: route.params.memberId } }));
  const { can } = usePermissions();

  // Revoking an invite deletes the parent who was added for it, and a missing id answers 403.
  if (can('manageMembers') && hasErrorCode(query.error, 'forbidden')) {
    return (
      <StackScreen title={t('members.detailTitle')}>
        <EmptyState
          icon="person-remove"
          title={t('members.removedTitle')}
          message={t('members.removedMessage')}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('members.detailTitle')}
      action={query.data && <MemberActionsButton member={query.data} />}
    >
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(member) => (
          <ScreenScrollView>
            <MemberProfile member={member} />
            {member.role === 'parent' && <ChildrenSection parent={member} />}
            {member.role === 'teacher' && <TeacherSlotsSection teacher={member} />}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
