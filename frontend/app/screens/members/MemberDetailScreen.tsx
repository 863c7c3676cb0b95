import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ChildrenSection } from '@/components/members/ChildrenSection';
import { MemberActionsButton } from '@/components/members/MemberActionsButton';
import { MemberProfile } from '@/components/members/MemberProfile';
import { TeacherSlotsSection } from '@/components/members/TeacherSlotsSection';
import {
  QueryBoundary,
  ScreenScrollView,
  SkeletonBlock,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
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
