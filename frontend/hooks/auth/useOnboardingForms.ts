import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { SCHOOL_SCHEMAS, type SchoolValues } from '@/hooks/settings/useSchoolDetailsForm';
import { type Form, useForm } from '@/hooks/useForm';
import { useAccount } from '@/hooks/useMembership';
import {
  createSchoolMutation,
  type Membership,
  redeemInviteMutation,
  type Role,
} from '@/services/api/generated';
import { refreshAccount } from '@/services/session';
import { selectMembership, setActiveMember, useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { COUNTRIES } from '@/utils/countries';
import { nameSchema, object, string } from '@/utils/validation';

interface JoinSchoolValues {
  code: string;
  display_name: string;
  phone: string;
}

interface CreateSchoolValues extends SchoolValues {
  term_start: string;
  term_end: string;
  display_name: string;
}

/** When the active membership changes, the navigator opens its Home. */
async function activateMembership(schoolId: string, role: Role): Promise<Membership | undefined> {
  const { memberships } = await refreshAccount();
  const membership = memberships.find((item) => item.school_id === schoolId && item.role === role);
  if (membership) setActiveMember(membership.id);
  return membership;
}

/** onActiveMemberExtended runs when the code adds children to the membership that is active. */
export function useJoinSchoolForm(
  code: string,
  onActiveMemberExtended: () => void,
): Form<JoinSchoolValues> {
  const { t } = useTranslation();
  const activeMembership = useSessionStore(selectMembership);
  const redeemInvite = useMutation(redeemInviteMutation());

  return useForm({
    initialValues: {
      code,
      display_name: activeMembership?.display_name ?? '',
      phone: activeMembership?.phone ?? '',
    },
    validationSchema: object({
      code: string()
        .required(t('auth.join.codeIncomplete'))
        .length(6, t('auth.join.codeIncomplete')),
      display_name: nameSchema,
    }),
    async onSubmit(body) {
      // If only the account refresh failed, a retry must not redeem the code again.
      const member = redeemInvite.data ?? (await redeemInvite.mutateAsync({ body }));
      const membership = await activateMembership(member.school_id, member.role);
      if (membership) showToast(t('auth.join.joined', { school: membership.school.name }));
      if (member.id === activeMembership?.id) onActiveMemberExtended();
    },
  });
}

export function useCreateSchoolForm(): Form<CreateSchoolValues> {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const createSchool = useMutation(createSchoolMutation());
  const { regionCode } = getLocales()[0];

  return useForm({
    initialValues: {
      name: '',
      country: COUNTRIES.find((country) => country === regionCode) ?? '',
      city: '',
      timezone: '',
      term_start: '',
      term_end: '',
      display_name: memberships[0]?.display_name ?? '',
    },
    validationSchema: object({
      ...SCHOOL_SCHEMAS,
      term_start: string().required(),
      term_end: string()
        .required()
        .test(
          'order',
          t('auth.create.termEndInvalid'),
          (termEnd, { parent }) => !(termEnd < parent.term_start),
        ),
      display_name: nameSchema,
    }),
    async onSubmit(values) {
      const body = { ...values, timezone: values.timezone || undefined };
      // If only the account refresh failed, a retry must not create a second school.
      const school = createSchool.data ?? (await createSchool.mutateAsync({ body }));
      await activateMembership(school.id, 'admin');
    },
  });
}
