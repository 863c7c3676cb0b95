import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useMembership } from '@/hooks/useMembership';
import { i18n } from '@/i18n';
import { createInvite, type Member, redeemInvite } from '@/services/api/generated';
import { setActiveMember } from '@/stores/sessionStore';

/** Gives an admin the teacher role in their own school, which a slot's teacher must have. */
export function useJoinAsTeacher(): UseMutationResult<Member, Error, void> {
  const { id, school_id, display_name } = useMembership();
  const [inviteId] = useState(() => randomUUID());
  return useApiMutation(['members'], {
    async mutationFn() {
      // With no active member set, the new membership could become the default one.
      setActiveMember(id);
      const { data: invite } = await createInvite({
        body: { id: inviteId, school_id, role: 'teacher' },
      });
      const { data: member } = await redeemInvite({
        body: { code: invite.code, display_name: display_name ?? i18n.t('common.role.admin') },
      });
      return member;
    },
  });
}
