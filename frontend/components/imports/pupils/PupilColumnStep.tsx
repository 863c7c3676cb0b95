import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnStep } from '@/components/imports/ColumnStep';
import { Notice } from '@/components/ui';
import type { ImportState } from '@/hooks/imports/useImport';
import { i18n } from '@/i18n';
import type { ImportField, PupilImport } from '@/services/api/generated';
import { type FieldTexts, listNameFields } from '@/utils/domain/imports';
import { formatBirthDate } from '@/utils/formatting/imports';
import { formatShortList, joinDetails } from '@/utils/formatting/text';

function buildExamples({ rows, has_letter_g, letter_g_gender }: PupilImport): FieldTexts {
  const row = rows.find(({ status }) => status !== 'invalid');
  const classNames = new Set(rows.map(({ class_name }) => class_name).filter(Boolean));
  return {
    class_name: formatShortList([...classNames]),
    full_name: row && joinDetails(row.last_name, row.first_name),
    birth_date: row && formatBirthDate(row),
    gender:
      has_letter_g && letter_g_gender
        ? i18n.t(`imports.pupils.letterG.${letter_g_gender}`)
        : undefined,
  };
}

interface PupilColumnStepProps {
  state: ImportState;
  preview: PupilImport;
  isForSchool: boolean;
}

export function PupilColumnStep({
  state,
  preview,
  isForSchool,
}: PupilColumnStepProps): ReactElement {
  const { t } = useTranslation();
  const { table } = preview;
  const classFields: ImportField[] = isForSchool || table.columns.class_name ? ['class_name'] : [];
  return (
    <ColumnStep
      state={state}
      preview={preview}
      fields={[
        ...classFields,
        ...listNameFields(table),
        'gender',
        'birth_date',
        'parent_phone',
        'registration_number',
      ]}
      examples={buildExamples(preview)}
    >
      {table.missing_fields.includes('class_name') && (
        <Notice icon="information-circle" message={t('imports.pupils.noClasses')} />
      )}
    </ColumnStep>
  );
}
