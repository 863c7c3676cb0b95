import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import type { Language } from '@/i18n';
import { updateSchoolMutation } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { formatPhone } from '@/utils/domain/phones';
import { buildOptionalPhoneSchema, nameSchema, object, string } from '@/utils/domain/validation';

export interface SchoolValues {
  name: string;
  country: string;
  city: string;
  phone: string;
  /** Empty selects the country's default. */
  timezone: string;
}

export const SCHOOL_SCHEMAS = {
  name: nameSchema,
  country: string().required(),
  city: nameSchema,
  phone: string().when('country', ([country], schema) =>
    country ? buildOptionalPhoneSchema(country) : schema,
  ),
};

export function useSchoolDetailsForm(
  onSaved: () => void,
): Form<SchoolValues & { language: Language; emis_code: string }> {
  const { t } = useTranslation();
  const { id, name, country, city, phone, timezone, language, emis_code } = useSchool();
  const updateSchool = useApiMutation(['school'], updateSchoolMutation());

  return useForm({
    initialValues: {
      name,
      country,
      city,
      phone: formatPhone(phone ?? ''),
      timezone,
      language,
      emis_code: emis_code ?? '',
    },
    validationSchema: object({ ...SCHOOL_SCHEMAS, emis_code: nameSchema.notRequired() }),
    async onSubmit(values, pickChanges) {
      const body = pickChanges({
        ...values,
        timezone: values.timezone || undefined,
        emis_code: values.emis_code.trim() || null,
      });
      await updateSchool.mutateAsync({ path: { school_id: id }, body });
      showToast(t('settings.school.saved'));
      onSaved();
    },
  });
}
