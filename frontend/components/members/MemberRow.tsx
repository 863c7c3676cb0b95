import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Member } from '@/services/api/generated';
import { formatMemberName, formatParentDetails } from '@/utils/formatting/members';
import { joinDetails } from '@/utils/formatting/text';

import { JoinedLine } from './JoinedLine';
import { MemberAvatar } from './MemberAvatar';
import { MemberStatusBadge } from './MemberStatusBadge';

interface MemberRowProps {
  member: Member;
  /** Defaults to opening the member. */
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, class_count } = member;
  const subtitle =
    role === 'parent'
      ? formatParentDetails(member)
      : joinDetails(
          t(`common.role.${role}`),
          class_count ? t('members.classCount', { count: class_count }) : null,
        );

  return (
    <ListRow
      title={formatMemberName(member)}
      subtitle={subtitle}
      leading={<MemberAvatar member={member} />}
      onPress={onPress ?? (() => navigation.navigate('MemberDetail', { memberId: member.id }))}
    >
      <JoinedLine member={member} />
      <MemberStatusBadge member={member} className="mt-1 self-start" />
    </ListRow>
  );
}
