import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useMembership } from '@/hooks/useMembership';
import { type Member, updateMemberMutation } from '@/services/api/generated';
import { formatMemberName } from '@/utils/formatting/members';

import { RelatedMembersSheet } from './RelatedMembersSheet';

interface RevokeAccessSheetProps {
  member: Member;
  onClose: () => void;
}

const MESSAGE_KEYS = {
  admin: 'revokeAdminMessage',
  teacher: 'revokeTeacherMessage',
  official: 'revokeMessage',
  parent: 'revokeMessage',
} as const;

export function RevokeAccessSheet({ member, onClose }: RevokeAccessSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id: ownMemberId } = useMembership();
  const revokeMutation = useApiMutation(['members'], {
    ...updateMemberMutation(),
    successMessage: t('members.access.revoked'),
    onSuccess: onClose,
  });

  return (
    <RelatedMembersSheet
      memberId={member.id}
      title={t('members.access.revokeTitle')}
      message={t(`members.access.${MESSAGE_KEYS[member.role]}`, { name: formatMemberName(member) })}
      confirmLabel={t('members.access.revoke')}
      isCandidate={({ id, active }) => active && id !== ownMemberId}
      isBusy={revokeMutation.isPending}
      onConfirm={(related_member_ids) =>
        revokeMutation.mutate({
          path: { member_id: member.id },
          body: { active: false, related_member_ids },
        })
      }
      onClose={onClose}
    />
  );
}
