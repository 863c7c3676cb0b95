import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/components/ui';
import type { SchoolValues } from '@/hooks/accounts/settings/useSchoolDetailsForm';
import type { FieldBinding } from '@/hooks/useForm';
import { listTimezonesOptions } from '@/services/api/generated';
import { getTimeZoneCity, listCountryOptions } from '@/utils/formatting/countries';

interface SchoolForm {
  values: SchoolValues;
  bindField: (name: keyof SchoolValues) => FieldBinding<string>;
  setValues: (changes: Partial<SchoolValues>) => void;
}

export function SchoolFields({ form }: { form: SchoolForm }): ReactElement {
  const { t, i18n } = useTranslation();
  const { country, timezone } = form.values;
  const countryOptions = useMemo(() => listCountryOptions(i18n.language), [i18n.language]);
  const { data } = useQuery({
    ...listTimezonesOptions({ query: { country } }),
    enabled: country !== '',
  });
  const timeZones = data?.timezones ?? [];

  return (
    <>
      <TextField
        label={t('settings.school.name')}
        autoCapitalize="words"
        {...form.bindField('name')}
      />
      <SelectField
        label={t('settings.school.country')}
        options={countryOptions}
        {...form.bindField('country')}
        onChange={(value) =>
          form.setValues({ country: value, timezone: value === country ? timezone : '' })
        }
      />
      <TextField
        label={t('settings.school.city')}
        autoCapitalize="words"
        {...form.bindField('city')}
      />
      <TextField
        label={t('settings.school.phone')}
        hint={t('settings.school.phoneHint')}
        isOptional
        inputMode="tel"
        autoComplete="off"
        {...form.bindField('phone')}
      />
      {timeZones.length > 1 && (
        <SelectField
          label={t('settings.school.timezone')}
          hint={t('settings.school.timezoneHint')}
          options={timeZones.map((value) => ({ value, label: getTimeZoneCity(value) }))}
          {...form.bindField('timezone')}
          value={timezone || timeZones[0]}
        />
      )}
    </>
  );
}
