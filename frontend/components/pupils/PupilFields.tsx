import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DateTimeField, PhoneField, SegmentedField, SelectField, TextField } from '@/components/ui';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import type { PupilValues } from '@/hooks/pupils/usePupilForm';
import type { Form } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Pupil } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { addDays, addMonths } from '@/utils/domain/dates';
import { GENDERS } from '@/utils/domain/pupilValues';

const DEFAULT_AGE = 13;

interface PupilFieldsProps {
  form: Form<PupilValues>;
  /** The pupil being edited. */
  pupil?: Pupil;
  /** The date at which the empty birth date's picker opens. */
  defaultBirthDate?: string | null;
}

export function PupilFields({ form, pupil, defaultBirthDate }: PupilFieldsProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const today = useSchoolToday();
  const getLatestBirthDate = (age: number): string => addMonths(today, -12 * age);

  const activeOptions = useClassOptions(school.id);
  const classOptions =
    pupil && !activeOptions.some(({ value }) => value === pupil.class_id)
      ? [{ value: pupil.class_id, label: pupil.class_name }, ...activeOptions]
      : activeOptions;
  const isMoving = pupil !== undefined && form.values.class_id !== pupil.class_id;

  return (
    <>
      <TextField
        label={t('pupils.form.firstName')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!pupil}
        {...form.bindField('first_name')}
      />
      <TextField
        label={t('pupils.form.lastName')}
        autoCapitalize="words"
        autoComplete="off"
        // The next text field would skip the gender and the birth date.
        onSubmit={() => Keyboard.dismiss()}
        {...form.bindField('last_name')}
      />
      <SegmentedField
        label={t('pupils.form.gender')}
        options={GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) }))}
        {...form.bindField('gender')}
      />
      <DateTimeField
        mode="date"
        label={t('pupils.form.birthDate')}
        defaultValue={defaultBirthDate ?? getLatestBirthDate(DEFAULT_AGE)}
        minimumDate={addDays(getLatestBirthDate(limits.max_pupil_age + 1), 1)}
        maximumDate={getLatestBirthDate(limits.min_pupil_age)}
        startsOnYear
        {...form.bindField('birth_date')}
      />
      {!pupil?.withdrawn && (
        <SelectField
          label={t('classes.title')}
          hint={isMoving ? t('pupils.form.moveHint') : undefined}
          options={classOptions}
          {...form.bindField('class_id')}
        />
      )}
      <PhoneField
        label={t('pupils.form.parentPhone')}
        isOptional
        hint={pupil && t('pupils.form.phoneHint')}
        autoComplete="off"
        country={school.country}
        onSubmit={() => Keyboard.dismiss()}
        {...form.bindField('parent_phone')}
      />
    </>
  );
}
