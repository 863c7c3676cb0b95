import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Form, useForm } from '@/hooks/useForm';
import { ApiError } from '@/services/api/errors';
import { redeemInvite } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { invalidateTopics } from '@/services/invalidation';
import { activateMembership } from '@/services/session';
import { selectMembership, useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { nameSchema, object, string } from '@/utils/domain/validation';

interface JoinSchoolValues {
  code: string;
  display_name: string;
  phone: string;
}

interface JoinSchoolForm extends Form<JoinSchoolValues> {
  /** True once the server has asked for a name: an invite that names its member needs none. */
  needsName: boolean;
}

/** onActiveMemberExtended runs when the code adds children to the membership that is active. */
export function useJoinSchoolForm(
  link: { code?: string; needsName?: boolean } | undefined,
  onActiveMemberExtended: () => void,
): JoinSchoolForm {
  const { t } = useTranslation();
  const activeMembership = useSessionStore(selectMembership);
  const accountPhone = useSessionStore((state) => state.account?.phone);
  const [needsName, setNeedsName] = useState(link?.needsName ?? false);

  function handleMissingName(error: unknown): void {
    if (needsName || !(error instanceof ApiError && 'display_name' in error.fields)) throw error;
    setNeedsName(true);
  }

  const form = useForm({
    initialValues: {
      code: link?.code ?? '',
      display_name: activeMembership?.display_name ?? '',
      phone: activeMembership?.phone ?? accountPhone ?? '',
    },
    validationSchema: object({
      code: string()
        .required(t('auth.join.codeIncomplete'))
        .length(limits.invite_code_length, t('auth.join.codeIncomplete')),
      display_name: needsName ? nameSchema : string(),
    }),
    async onSubmit({ display_name, ...values }) {
      const body = needsName ? { ...values, display_name } : values;
      const member = (await redeemInvite({ body }).catch(handleMissingName))?.data;
      if (!member) return;
      void invalidateTopics([{ topic: 'members' }]);
      const membership = await activateMembership(member.school_id, member.role);
      if (membership) showToast(t('auth.join.joined', { school: membership.school.name }));
      if (member.id === activeMembership?.id) onActiveMemberExtended();
    },
  });
  return { ...form, needsName };
}
