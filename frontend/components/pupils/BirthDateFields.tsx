import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, DateTimeField, SelectField } from '@/components/ui';
import type { PupilValues } from '@/hooks/pupils/usePupilForm';
import type { Form } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import limits from '@/services/api/generated/limits.json';
import { addDays, addMonths } from '@/utils/domain/dates';

const DEFAULT_AGE = 13;

interface BirthDateFieldsProps {
  form: Form<PupilValues>;
  defaultBirthDate?: string | null;
}

export function BirthDateFields({ form, defaultBirthDate }: BirthDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const getLatestBirthDate = (age: number): string => addMonths(today, -12 * age);
  const birthDate = form.bindField('birth_date');
  const years = Array.from(
    { length: limits.max_pupil_age - limits.min_pupil_age + 1 },
    (_, index) => getLatestBirthDate(limits.min_pupil_age + index).slice(0, 4),
  );

  return (
    <>
      {form.values.is_birth_date_approximate ? (
        <SelectField
          label={t('pupils.form.birthYear')}
          options={years.map((year) => ({ value: year, label: year }))}
          value={birthDate.value.slice(0, 4)}
          error={birthDate.error}
          onChange={(year) => birthDate.onChange(`${year}-07-01`)}
        />
      ) : (
        <DateTimeField
          mode="date"
          label={t('pupils.form.birthDate')}
          defaultValue={defaultBirthDate ?? getLatestBirthDate(DEFAULT_AGE)}
          minimumDate={addDays(getLatestBirthDate(limits.max_pupil_age + 1), 1)}
          maximumDate={getLatestBirthDate(limits.min_pupil_age)}
          startsOnYear
          {...birthDate}
        />
      )}
      <CheckRow
        title={t('pupils.form.isBirthYearOnly')}
        {...form.bindField('is_birth_date_approximate')}
      />
    </>
  );
}
