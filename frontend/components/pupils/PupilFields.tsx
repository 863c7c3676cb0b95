import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PhoneField, SegmentedField, SelectField, TextField } from '@/components/ui';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import type { PupilValues } from '@/hooks/pupils/usePupilForm';
import type { Form } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import type { Pupil } from '@/services/api/generated';
import { GENDERS } from '@/utils/domain/pupilValues';

import { BirthDateFields } from './BirthDateFields';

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
      <BirthDateFields form={form} defaultBirthDate={defaultBirthDate} />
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
        {...form.bindField('parent_phone')}
      />
      <TextField
        label={t('pupils.form.registrationNumber')}
        isOptional
        autoCapitalize="characters"
        autoComplete="off"
        onSubmit={() => Keyboard.dismiss()}
        {...form.bindField('registration_number')}
      />
    </>
  );
}
