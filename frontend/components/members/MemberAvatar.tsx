import type { ReactElement } from 'react';

import { Avatar, type IconName } from '@/components/ui';
import type { Member, Role } from '@/services/api/generated';

export const ROLE_ICONS: Record<Role, IconName> = {
  teacher: 'easel',
  parent: 'people',
  official: 'stats-chart',
  admin: 'key',
};

interface MemberAvatarProps {
  member: Pick<Member, 'display_name' | 'role'>;
  size?: number;
}

export function MemberAvatar({ member, size }: MemberAvatarProps): ReactElement {
  return <Avatar name={member.display_name} icon={ROLE_ICONS[member.role]} size={size} />;
}
