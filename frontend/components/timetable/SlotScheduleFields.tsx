import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField, FieldFrame, SegmentedTabs } from '@/components/ui';
import type { SlotValues } from '@/hooks/timetable/useSlotForm';
import type { Form } from '@/hooks/useForm';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import { formatMinutes, getDurationMinutes, parseMinutes } from '@/utils/domain/timetableGrid';
import { formatWeekday } from '@/utils/formatting/dates';

import { WeekdayChips } from './WeekdayChips';

interface SlotFieldProps {
  form: Form<SlotValues>;
}

/** The day and the two times share one error, since an overlap concerns all three. */
export function SlotScheduleFields({ form }: SlotFieldProps): ReactElement {
  const { t } = useTranslation();
  const { weekday, start, end } = form.values;

  function setStartTime(time: string): void {
    const duration = getDurationMinutes(form.values);
    form.setValues({
      start: time,
      end: duration > 0 ? formatMinutes(parseMinutes(time) + duration) : end,
    });
  }

  return (
    <FieldFrame
      label={t('timetable.form.weekday')}
      error={form.bindField('start').error ?? form.bindField('end').error}
    >
      <SegmentedTabs
        role="radio"
        options={SCHOOL_WEEKDAYS.map((day) => ({
          value: String(day),
          label: formatWeekday(day, 'short'),
        }))}
        value={String(weekday)}
        onChange={(value) => form.setValues({ weekday: Number(value) })}
      />
      <View className="mt-2.5 flex-row gap-3">
        <View className="flex-1">
          <DateTimeField
            mode="time"
            label={t('timetable.form.start')}
            value={start}
            defaultValue={start}
            onChange={setStartTime}
          />
        </View>
        <View className="flex-1">
          <DateTimeField
            mode="time"
            label={t('timetable.form.end')}
            value={end}
            defaultValue={end}
            onChange={(time) => form.setValues({ end: time })}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

export function RepeatWeekdaysField({ form }: SlotFieldProps): ReactElement {
  const { t } = useTranslation();
  const weekdays = SCHOOL_WEEKDAYS.filter((day) => day !== form.values.weekday);
  return (
    <FieldFrame isOptional label={t('timetable.form.repeat')}>
      <WeekdayChips weekdays={weekdays} {...form.bindField('repeat_weekdays')} />
    </FieldFrame>
  );
}
