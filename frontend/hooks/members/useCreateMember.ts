import type { UseMutationResult } from '@tanstack/react-query';

import { useCreateMutation } from '@/hooks/useCreateMutation';
import {
  createMember,
  type Member,
  type MemberCreate,
  updateMember,
} from '@/services/api/generated';

export function useCreateMember(): UseMutationResult<Member, Error, MemberCreate> {
  return useCreateMutation<Member, MemberCreate>(['members'], {
    create: createMember,
    update: ({ id }, body) => updateMember({ path: { member_id: id }, body }),
  });
}
