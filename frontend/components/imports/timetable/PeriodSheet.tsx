import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckRow, DateTimeField, FormSheet, SelectField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { i18n } from '@/i18n';
import type { PeriodGroup, PeriodTimes } from '@/utils/domain/timetableMapping';
import { object, string } from '@/utils/domain/validation';

const validationSchema = object({
  start: string().required(),
  end: string()
    .required()
    .test(
      'order',
      () => i18n.t('errors.slot_times_invalid'),
      (end, { parent }) => !end || end > parent.start,
    ),
});

interface PeriodSheetProps {
  title: string;
  group: PeriodGroup;
  laterGroups: PeriodGroup[];
  onSubmit: (times: PeriodTimes) => void;
  onClose: () => void;
}

export function PeriodSheet({
  title,
  group,
  laterGroups,
  onSubmit,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const [period] = group.periods;
  const form = useForm<PeriodTimes>({
    initialValues: {
      start: period?.start ?? '',
      end: period?.end ?? '',
      day: '',
      shiftsLaterHours: laterGroups.every(({ periods }) => periods.every(({ start }) => !start)),
    },
    validationSchema,
    async onSubmit(times) {
      onSubmit(times);
      onClose();
    },
  });
  const defaultTime = form.values.start || (group.isAfternoon ? '14:00' : '08:00');

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={t('imports.correction.submit')}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        {(['start', 'end'] as const).map((field) => (
          <View key={field} className="flex-1">
            <DateTimeField
              mode="time"
              label={t(`imports.timetable.${field}`)}
              defaultValue={defaultTime}
              {...form.bindField(field)}
            />
          </View>
        ))}
      </View>
      {group.periods.length > 1 && (
        <SelectField
          label={t('imports.fields.day')}
          options={[
            { value: '', label: t('imports.timetable.everyDay') },
            ...group.periods.map(({ day }) => ({ value: day, label: day })),
          ]}
          {...form.bindField('day')}
        />
      )}
      {laterGroups.length > 0 && (
        <CheckRow
          title={t('imports.timetable.shiftLaterHours')}
          subtitle={t('imports.timetable.shiftLaterHoursHint')}
          {...form.bindField('shiftsLaterHours')}
        />
      )}
    </FormSheet>
  );
}
