import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { SCHOOL_SCHEMAS, type SchoolValues } from '@/hooks/accounts/settings/useSchoolDetailsForm';
import { useCreateMutation } from '@/hooks/useCreateMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useAccount } from '@/hooks/useMembership';
import {
  type AlertCountUnit,
  createSchool,
  type School,
  type SchoolCreate,
  updateSchool,
} from '@/services/api/generated';
import { activateMembership } from '@/services/session';
import { nameSchema, object, string } from '@/utils/domain/validation';
import { COUNTRIES } from '@/utils/formatting/countries';

interface CreateSchoolValues extends SchoolValues {
  term_start: string;
  term_end: string;
  display_name: string;
  alert_count_unit: AlertCountUnit;
}

export function useCreateSchoolForm(): Form<CreateSchoolValues> {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const createMutation = useCreateMutation<School, SchoolCreate>([], {
    create: createSchool,
    update: ({ id }, body) => updateSchool({ path: { school_id: id }, body }),
  });
  const { regionCode } = getLocales()[0];

  return useForm<CreateSchoolValues>({
    initialValues: {
      name: '',
      country: COUNTRIES.find((country) => country === regionCode) ?? '',
      city: '',
      phone: '',
      timezone: '',
      term_start: '',
      term_end: '',
      display_name: memberships[0]?.display_name ?? '',
      alert_count_unit: 'lesson',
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
      const school = createMutation.data ?? (await createMutation.mutateAsync(body));
      await activateMembership(school.id, 'admin');
    },
  });
}
