import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeekdayChips } from '@/components/timetable/WeekdayChips';
import { DateTimeField } from '@/components/ui';
import type { RollModeValues } from '@/hooks/timetable/registers/useRollModeForm';
import type { Form } from '@/hooks/useForm';
import type { RegisterKind } from '@/services/api/generated';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';

interface RegisterTimeFieldsProps {
  form: Form<RollModeValues>;
  kind: RegisterKind;
}

/** The last remaining weekday cannot be cleared. */
export function RegisterTimeFields({ form, kind }: RegisterTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const prefix = kind === 'afternoon' ? 'afternoon' : 'morning';
  const start = form.bindField(`${prefix}_start`);
  const weekdays = form.bindField(`${prefix}_weekdays`);
  const label = t(`registers.kind.${kind}`);
  return (
    <View role="group" aria-label={label} className="gap-1">
      <DateTimeField mode="time" label={label} defaultValue={start.value} {...start} />
      <WeekdayChips
        weekdays={SCHOOL_WEEKDAYS}
        value={weekdays.value}
        onChange={(days) => days.length > 0 && weekdays.onChange(days)}
      />
    </View>
  );
}
