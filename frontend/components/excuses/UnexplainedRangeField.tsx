import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, FieldFrame } from '@/components/ui';
import { type ExcuseFormValues, getDatesScope } from '@/hooks/excuses/useExcuseForm';
import type { Form } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { ExcuseDates } from '@/utils/domain/excuses';
import { formatExcuseDates } from '@/utils/formatting/excuses';
import { capitalizeText } from '@/utils/formatting/text';

interface UnexplainedRangeFieldProps {
  ranges: ExcuseDates[];
  form: Form<ExcuseFormValues>;
}

/** Fills the form's dates with one run of unexplained absences. */
export function UnexplainedRangeField({ ranges, form }: UnexplainedRangeFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const { scope, start_date, end_date } = form.values;
  const lastDate = scope === 'range' ? end_date : start_date;
  const label = t('excuses.form.unexplained');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {ranges.map((range) => (
          <Chip
            key={range.start_date}
            role="radio"
            label={capitalizeText(formatExcuseDates(range, today))}
            isSelected={range.start_date === start_date && range.end_date === lastDate}
            onPress={() => form.setValues({ ...range, scope: getDatesScope(range), slot_id: '' })}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
