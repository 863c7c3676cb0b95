import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Member } from '@/services/api/generated';

const STATUS_STYLES = {
  deletionRequested: { tone: 'danger', icon: 'trash' },
  revoked: { tone: 'danger', icon: 'lock-closed' },
  notJoined: { tone: 'warning', icon: 'time' },
  unreachable: { tone: 'warning', icon: 'notifications-off' },
  push: { tone: 'success', icon: 'notifications' },
  sms: { tone: 'muted', icon: 'chatbubble' },
} as const;

function getMemberStatus(member: Member): keyof typeof STATUS_STYLES | undefined {
  if (member.has_deletion_request) return 'deletionRequested';
  if (!member.active) return 'revoked';
  if (member.role === 'parent') {
    return (member.pupils?.length ? member.notification_channel : null) ?? 'unreachable';
  }
  return member.user_id === null ? 'notJoined' : undefined;
}

export function MemberStatusBadge({
  member,
  className,
}: {
  member: Member;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  if (!status) return null;
  return (
    <Badge label={t(`members.status.${status}`)} className={className} {...STATUS_STYLES[status]} />
  );
}
