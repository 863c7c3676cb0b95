import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateTimeField, FormSheet, SegmentedField, TextField } from '@/components/ui';
import { type FieldBinding, useForm } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { ImportField } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { addMonths } from '@/utils/domain/dates';
import { type FieldTexts, IMPORT_FIELDS, isYear, type PreviewRow } from '@/utils/domain/imports';
import { GENDERS } from '@/utils/domain/pupilValues';
import { object, string } from '@/utils/domain/validation';
import { formatRowError } from '@/utils/formatting/imports';

const validationSchema = object(
  Object.fromEntries(IMPORT_FIELDS.map((field) => [field, string().max(limits.max_name_length)])),
);

function CorrectionField({
  field,
  initialValue,
  ...binding
}: FieldBinding<string> & { field: ImportField; initialValue: string }): ReactElement {
  const { t } = useTranslation();
  const latestBirthDate = addMonths(useSchoolToday(), -12 * limits.min_pupil_age);
  const props = { label: t(`imports.fields.${field}`), ...binding };

  if (field === 'gender') {
    const options = GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) }));
    return <SegmentedField<string> options={options} {...props} />;
  }
  if (field === 'birth_date' && !isYear(initialValue)) {
    return (
      <DateTimeField
        mode="date"
        defaultValue={latestBirthDate}
        maximumDate={latestBirthDate}
        startsOnYear
        {...props}
      />
    );
  }
  const isPhone = field === 'phone' || field === 'parent_phone';
  return <TextField inputMode={isPhone ? 'tel' : 'text'} autoComplete="off" {...props} />;
}

interface RowCorrectionSheetProps {
  row: PreviewRow;
  texts: FieldTexts;
  /** Receives the changed texts, which the next preview validates. */
  onSubmit: (values: FieldTexts) => void;
  onClose: () => void;
}

export function RowCorrectionSheet({
  row,
  texts,
  onSubmit,
  onClose,
}: RowCorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<FieldTexts>({
    initialValues: texts,
    validationSchema,
    async onSubmit(values, pickChanges) {
      onSubmit(pickChanges(values));
      onClose();
    },
  });
  const fields = IMPORT_FIELDS.filter((field) => field in texts);
  const invalidFields = fields.filter((field) => field in row.errors);
  const [showsAllFields, setShowsAllFields] = useState(invalidFields.length === 0);

  return (
    <FormSheet
      title={t('imports.correction.title', { number: row.line_number })}
      subtitle={
        row.sheet_name ? t('imports.sheets', { count: 1, name: row.sheet_name }) : undefined
      }
      form={form}
      submitLabel={t('imports.correction.submit')}
      onClose={onClose}
    >
      {[...new Set([...invalidFields, ...(showsAllFields ? fields : [])])].map((field) => {
        const { value = '', onChange, error } = form.bindField(field);
        const rowError = value === texts[field] ? formatRowError(row, field) : undefined;
        return (
          <Fragment key={field}>
            <CorrectionField
              field={field}
              initialValue={texts[field] ?? ''}
              value={value}
              onChange={onChange}
              error={error ?? rowError}
            />
            {rowError && row.errors[field] === 'phone_invalid' && (
              <Button
                variant="secondary"
                isCompact
                label={t('imports.correction.clearPhone')}
                onPress={() => onChange('')}
              />
            )}
          </Fragment>
        );
      })}
      {!showsAllFields && (
        <Button
          variant="text"
          isCompact
          label={t('imports.correction.showAllFields')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
    </FormSheet>
  );
}
