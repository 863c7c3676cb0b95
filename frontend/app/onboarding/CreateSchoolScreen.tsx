import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SchoolFields } from '@/components/accounts/settings/SchoolFields';
import { CountUnitField } from '@/components/alerts/CountUnitField';
import { DateTimeField, FormScreen, SectionHeader, TextField } from '@/components/ui';
import { useCreateSchoolForm } from '@/hooks/accounts/auth/useCreateSchoolForm';
import { getDefaultTermEnd } from '@/utils/domain/calendar';
import { ISO_DATE_FORMAT } from '@/utils/domain/dates';

export function CreateSchoolScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useCreateSchoolForm();
  const termStart = form.values.term_start || dayjs().format(ISO_DATE_FORMAT);

  return (
    <FormScreen
      title={t('auth.create.title')}
      subtitle={t('auth.create.subtitle')}
      form={form}
      submitLabel={t('auth.create.submit')}
    >
      <TextField
        label={t('auth.yourName')}
        autoCapitalize="words"
        autoComplete="name"
        {...form.bindField('display_name')}
      />
      <SchoolFields form={form} />
      <SectionHeader title={t('auth.create.termTitle')} />
      <DateTimeField
        mode="date"
        label={t('auth.create.termStart')}
        defaultValue={termStart}
        {...form.bindField('term_start')}
      />
      <DateTimeField
        mode="date"
        label={t('auth.create.termEnd')}
        hint={t('auth.create.termHint')}
        defaultValue={getDefaultTermEnd(termStart)}
        {...form.bindField('term_end')}
      />
      <SectionHeader title={t('common.tabs.Alerts')} />
      <CountUnitField {...form.bindField('alert_count_unit')} />
    </FormScreen>
  );
}
