import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Member } from '@/services/api/generated';
import { formatPhone } from '@/utils/domain/phones';
import { formatLinkedPupils, formatMemberName } from '@/utils/formatting/members';
import { joinDetails } from '@/utils/formatting/text';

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
  const { role, display_name, phone, pupils, class_count } = member;
  // The name of an unnamed parent already includes their first child.
  const listedPupils = (pupils ?? []).slice(display_name ? 0 : 1);
  const subtitle =
    role === 'parent'
      ? [formatLinkedPupils(listedPupils), phone && formatPhone(phone)].filter(Boolean).join('\n')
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
      <MemberStatusBadge member={member} className="mt-1 self-start" />
    </ListRow>
  );
}
