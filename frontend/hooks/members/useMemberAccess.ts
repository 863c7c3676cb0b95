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
  restoreAccess: () => void;
  recordDeletionRequest: () => Promise<void>;
}

export function useMemberAccess(member: Member): MemberAccess {
  const { t } = useTranslation();
  const name = formatMemberName(member);
  const path = { member_id: member.id };
  const restoreMutation = useApiMutation(['members'], {
    ...updateMemberMutation(),
    onSuccess: () => showToast(t('members.access.restored')),
  });
  const requestDeletionMutation = useApiMutation(['members'], {
    ...createDeletionRequestMutation(),
    onSuccess: () => showToast(t('members.access.deletionRecorded')),
  });

  return {
    isPending: restoreMutation.isPending,
    restoreAccess: () => restoreMutation.mutate({ path, body: { active: true } }),
    async recordDeletionRequest() {
      const isConfirmed = await requestConfirmation({
        title: t('members.access.recordDeletionTitle'),
        message: t('members.access.recordDeletionMessage', { name }),
        confirmLabel: t('members.access.recordDeletionConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) requestDeletionMutation.mutate({ body: { member_id: member.id } });
    },
  };
}
