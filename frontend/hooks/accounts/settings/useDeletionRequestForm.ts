import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Form, useForm } from '@/hooks/useForm';
import { useAccount, useMembership } from '@/hooks/useMembership';
import { createDeletionRequest, type Member } from '@/services/api/generated';
import { refreshAccount } from '@/services/session';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { hasPermission } from '@/utils/domain/permissions';
import { object, string } from '@/utils/domain/validation';

export const NO_SUCCESSOR = 'none';

interface DeletionRequestState {
  form: Form<{ successor_member_id: string }>;
  isLastAdmin: boolean;
  /** Empty unless the member is the last admin. */
  candidates: Member[];
}

export function useDeletionRequestForm(staff: Member[]): DeletionRequestState {
  const { t } = useTranslation();
  const account = useAccount();
  const membership = useMembership();
  const [requestId] = useState(() => randomUUID());
  const otherStaffMembers = staff.filter(
    ({ active, user_id }) => active && user_id !== null && user_id !== account.id,
  );
  const isLastAdmin =
    hasPermission(membership, 'manageMembers') &&
    !otherStaffMembers.some((member) => hasPermission(member, 'manageMembers'));
  const candidates = isLastAdmin ? otherStaffMembers : [];

  const form = useForm({
    initialValues: { successor_member_id: '' },
    validationSchema: object({
      successor_member_id: candidates.length > 0 ? string().required() : string(),
    }),
    async onSubmit(values) {
      const isConfirmed = await requestConfirmation({
        title: t('settings.deletion.confirmTitle'),
        message: t('settings.deletion.confirmMessage', { school: membership.school.name }),
        confirmLabel: t('settings.deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const successor = candidates.find(({ id }) => id === values.successor_member_id);
      // Not a mutation: its invalidation would refetch queries that the server now refuses.
      await createDeletionRequest({
        body: { id: requestId, member_id: membership.id, successor_member_id: successor?.id },
      });
      await refreshAccount();
      showToast(t('settings.deletion.sent'));
    },
  });
  return { form, isLastAdmin, candidates };
}
