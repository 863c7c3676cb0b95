import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import {
  createDeletionRequestMutation,
  type Member,
  updateMemberMutation,
} from '@/services/api/generated';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { formatMemberName } from '@/utils/formatting/members';

interface MemberAccess {
  isPending: boolean;
  revokeAccess: () => Promise<void>;
  restoreAccess: () => void;
  recordDeletionRequest: () => Promise<void>;
}

export function useMemberAccess(member: Member): MemberAccess {
  const { t } = useTranslation();
  const name = formatMemberName(member);
  const path = { member_id: member.id };
  const update = useApiMutation(['members'], {
    ...updateMemberMutation(),
    onSuccess: ({ active }) => showToast(t(`members.access.${active ? 'restored' : 'revoked'}`)),
  });
  const deletionRequest = useApiMutation(['members'], {
    ...createDeletionRequestMutation(),
    onSuccess: () => showToast(t('members.access.deletionRecorded')),
  });

  return {
    isPending: update.isPending,
    async revokeAccess() {
      const messageKey = member.role === 'teacher' ? 'revokeTeacherMessage' : 'revokeMessage';
      const isConfirmed = await requestConfirmation({
        title: t('members.access.revokeTitle'),
        message: t(`members.access.${messageKey}`, { name }),
        confirmLabel: t('members.access.revoke'),
        isDestructive: true,
      });
      if (isConfirmed) update.mutate({ path, body: { active: false } });
    },
    restoreAccess: () => update.mutate({ path, body: { active: true } }),
    async recordDeletionRequest() {
      const isConfirmed = await requestConfirmation({
        title: t('members.access.recordDeletionTitle'),
        message: t('members.access.recordDeletionMessage', { name }),
        confirmLabel: t('members.access.recordDeletionConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) deletionRequest.mutate({ body: { member_id: member.id } });
    },
  };
}
