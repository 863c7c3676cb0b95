import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { LANGUAGE_OPTIONS } from '@/components/accounts/settings/PreferencesSection';
import { SchoolFields } from '@/components/accounts/settings/SchoolFields';
import { FormScreen, SegmentedField, TextField } from '@/components/ui';
import { useSchoolDetailsForm } from '@/hooks/accounts/settings/useSchoolDetailsForm';

export function SchoolDetailsScreen({ navigation }: ScreenProps<'SchoolDetails'>): ReactElement {
  const { t } = useTranslation();
  const form = useSchoolDetailsForm(navigation.goBack);

  return (
    <FormScreen title={t('settings.school.title')} form={form}>
      <SchoolFields form={form} />
      <TextField
        label={t('settings.school.emisCode')}
        hint={t('settings.school.emisCodeHint')}
        isOptional
        autoCapitalize="characters"
        {...form.bindField('emis_code')}
      />
      <SegmentedField
        label={t('settings.school.language')}
        hint={t('settings.school.languageHint')}
        options={LANGUAGE_OPTIONS}
        {...form.bindField('language')}
      />
    </FormScreen>
  );
}
