import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { redeemInviteMutation } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { activateMembership } from '@/services/session';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { nameSchema, object, string } from '@/utils/domain/validation';

interface JoinSchoolValues {
  code: string;
  display_name: string;
  phone: string;
}

/** onActiveMemberExtended runs when the code adds children to the membership that is active. */
export function useJoinSchoolForm(
  code: string,
  onActiveMemberExtended: () => void,
): Form<JoinSchoolValues> {
  const { t } = useTranslation();
  const activeMembership = useSessionStore(selectMembership);
  const accountPhone = useSessionStore((state) => state.account?.phone);
  const redeemInvite = useApiMutation(['members'], redeemInviteMutation());

  return useForm({
    initialValues: {
      code,
      display_name: activeMembership?.display_name ?? '',
      phone: activeMembership?.phone ?? accountPhone ?? '',
    },
    validationSchema: object({
      code: string()
        .required(t('auth.join.codeIncomplete'))
        .length(limits.invite_code_length, t('auth.join.codeIncomplete')),
      display_name: nameSchema,
    }),
    async onSubmit(body) {
      const member = await redeemInvite.mutateAsync({ body });
      const membership = await activateMembership(member.school_id, member.role);
      if (membership) showToast(t('auth.join.joined', { school: membership.school.name }));
      if (member.id === activeMembership?.id) onActiveMemberExtended();
    },
  });
}
