import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField, SegmentedField } from '@/components/ui';
import { EXCUSE_SCOPES, type ExcuseFormValues } from '@/hooks/excuses/useExcuseForm';
import type { Form } from '@/hooks/useForm';
import type { Pupil } from '@/services/api/generated';

import { LessonField } from './LessonField';

interface ExcuseScopeFieldsProps {
  pupil: Pupil;
  form: Form<ExcuseFormValues>;
}

/** Selects the lesson, day or range of dates that an excuse covers. */
export function ExcuseScopeFields({ pupil, form }: ExcuseScopeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { scope, start_date, end_date } = form.values;

  function changeStartDate(date: string): void {
    const keepsEndDate = scope === 'range' && end_date >= date;
    form.setValues({ start_date: date, end_date: keepsEndDate ? end_date : date, slot_id: '' });
  }

  return (
    <>
      <SegmentedField
        label={t('excuses.form.scopeLabel')}
        options={EXCUSE_SCOPES.map((value) => ({ value, label: t(`excuses.form.scope.${value}`) }))}
        {...form.bindField('scope')}
      />
      <DateTimeField
        mode="date"
        label={t(scope === 'range' ? 'excuses.form.startDate' : 'excuses.form.date')}
        defaultValue={start_date}
        {...form.bindField('start_date')}
        onChange={changeStartDate}
      />
      {scope === 'range' && (
        <DateTimeField
          mode="date"
          label={t('excuses.form.endDate')}
          defaultValue={start_date}
          minimumDate={start_date}
          {...form.bindField('end_date')}
        />
      )}
      {scope === 'lesson' && (
        <LessonField pupil={pupil} date={start_date} {...form.bindField('slot_id')} />
      )}
    </>
  );
}
