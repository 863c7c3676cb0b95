import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, type SheetAction } from '@/components/ui';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useMembership } from '@/hooks/useMembership';
import { createDeletionRequest, type Member } from '@/services/api/generated';
import { formatMemberName } from '@/utils/formatting/members';

import { RevokeAccessSheet } from './RevokeAccessSheet';

/** An admin has no actions on their own membership: they could be the school's last admin. */
export function MemberActionsButton({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const membership = useMembership();
  const deletionRequest = useConfirmedMutation(['members'], {
    getConfirmation: () => ({
      title: t('members.access.recordDeletionTitle'),
      message: t('members.access.recordDeletionMessage', { name: formatMemberName(member) }),
      confirmLabel: t('members.access.recordDeletionConfirm'),
      isDestructive: true,
    }),
    mutationFn: () => createDeletionRequest({ body: { member_id: member.id } }),
    successMessage: t('members.access.deletionRecorded'),
  });
  const [isRevoking, setIsRevoking] = useState(false);
  if (member.id === membership.id || member.has_deletion_request) return null;

  const revokeAction: SheetAction = {
    icon: 'lock-closed',
    label: t('members.access.revoke'),
    isDestructive: true,
    onPress: () => setIsRevoking(true),
  };
  const deletionAction: SheetAction = {
    icon: 'trash',
    label: t('members.access.recordDeletion'),
    isDestructive: true,
    onPress: deletionRequest.confirmAndMutate,
  };

  return (
    <>
      <MenuButton
        title={formatMemberName(member)}
        actions={member.active ? [revokeAction, deletionAction] : [deletionAction]}
      />
      {isRevoking && <RevokeAccessSheet member={member} onClose={() => setIsRevoking(false)} />}
    </>
  );
}
