import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, SegmentedField } from '@/components/ui';
import type { PupilAnswers } from '@/hooks/imports/usePupilImport';
import type { DateOrder, NameOrder, PupilImport } from '@/services/api/generated';
import { GENDERS } from '@/utils/domain/pupilValues';
import { formatShortList } from '@/utils/formatting/text';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];
const NAME_ORDERS: NameOrder[] = ['last_name_first', 'first_name_first'];

interface PupilQuestionsProps {
  preview: PupilImport;
  onAnswer: (answers: PupilAnswers) => void;
}

/** What the file leaves open, and what saving it does besides adding pupils. */
export function PupilQuestions({ preview, onAnswer }: PupilQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { new_class_names: classNames } = preview;
  return (
    <>
      {preview.has_letter_g && (
        <SegmentedField
          label={t('imports.pupils.letterG.label')}
          error={preview.letter_g_gender ? undefined : t('imports.pupils.letterG.missing')}
          options={GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) }))}
          value={preview.letter_g_gender ?? undefined}
          onChange={(letter_g_gender) => onAnswer({ letter_g_gender })}
        />
      )}
      {preview.name_order && (
        <SegmentedField
          label={t('imports.pupils.nameOrder.label')}
          options={NAME_ORDERS.map((value) => ({
            value,
            label: t(`imports.pupils.nameOrder.${value}`),
          }))}
          value={preview.name_order}
          onChange={(name_order) => onAnswer({ name_order })}
        />
      )}
      <SegmentedField
        label={t('imports.pupils.dateOrder.label')}
        hint={preview.is_date_order_ambiguous ? t('imports.pupils.dateOrder.hint') : undefined}
        options={DATE_ORDERS.map((value) => ({
          value,
          label: t(`imports.pupils.dateOrder.${value}`),
        }))}
        value={preview.date_order}
        onChange={(date_order) => onAnswer({ date_order })}
      />
      {classNames.length > 0 && (
        <Notice
          icon="add-circle"
          message={t('imports.newClasses', {
            count: classNames.length,
            names: formatShortList(classNames),
          })}
        />
      )}
      {!preview.has_phone_column && (
        <Notice icon="call" tone="warning" message={t('imports.pupils.noPhoneColumn')} />
      )}
    </>
  );
}
