import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ClassesField } from '@/components/pupils/classes/ClassesField';
import {
  DateTimeField,
  FormScreen,
  IconButton,
  Notice,
  QueryBoundary,
  SkeletonFields,
  StackScreen,
  TextField,
} from '@/components/ui';
import { type CalendarPeriodKind, useCalendar } from '@/hooks/schools/calendar/useCalendar';
import {
  useCalendarPeriodDeletion,
  useCalendarPeriodForm,
} from '@/hooks/schools/calendar/useCalendarPeriodForm';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { CalendarPeriod } from '@/services/api/generated';
import { getDefaultTermEnd } from '@/utils/domain/calendar';
import { addDays } from '@/utils/domain/dates';

/** Creates or edits a term or a closure. */
export function CalendarPeriodFormScreen({
  route,
}: ScreenProps<'CalendarPeriodForm'>): ReactElement {
  const { t } = useTranslation();
  const { kind, periodId } = route.params;
  const calendar = useCalendar(useSchool().id);
  const periods = calendar.data?.[kind];
  const title = t(`calendar.${kind}.${periodId ? 'editTitle' : 'newTitle'}`);

  if (periods) return <CalendarPeriodForm {...route.params} title={title} periods={periods} />;
  return (
    <StackScreen title={title}>
      <QueryBoundary query={calendar} skeleton={<SkeletonFields fieldCount={3} />} />
    </StackScreen>
  );
}

interface CalendarPeriodFormProps {
  title: string;
  kind: CalendarPeriodKind;
  periodId?: string;
  /** The initial first and last day of a new period. */
  date?: string;
  periods: CalendarPeriod[];
}

function CalendarPeriodForm({
  title,
  kind,
  periodId,
  date,
  periods,
}: CalendarPeriodFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  // A refetch after another admin's deletion must not turn this edit into a creation.
  const [period] = useState(periods.find(({ id }) => id === periodId));
  const form = useCalendarPeriodForm(kind, period, date);
  const deletion = useCalendarPeriodDeletion(kind);

  const isTerm = kind === 'terms';
  const isDeletable = period && (!isTerm || periods.length > 1);
  const lastPeriod = periods.at(-1);
  const defaultStartDate =
    isTerm && lastPeriod && lastPeriod.end_date >= today ? addDays(lastPeriod.end_date, 1) : today;
  const startDate = form.values.start_date || defaultStartDate;

  function setStartDate(date: string): void {
    const isSingleDay = !isTerm && form.values.end_date < date;
    form.setValues({ start_date: date, end_date: isSingleDay ? date : form.values.end_date });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      confirmsDiscard={!deletion.isPending}
      action={
        isDeletable && (
          <IconButton
            icon="trash-outline"
            label={t(`calendar.${kind}.delete`)}
            isDisabled={deletion.isPending}
            onPress={() => deletion.confirmAndMutate(period)}
          />
        )
      }
    >
      <TextField
        label={t('calendar.name')}
        placeholder={t(`calendar.${kind}.namePlaceholder`)}
        {...form.bindField('name')}
      />
      <DateTimeField
        mode="date"
        label={t('calendar.startDate')}
        defaultValue={defaultStartDate}
        {...form.bindField('start_date')}
        onChange={setStartDate}
      />
      <DateTimeField
        mode="date"
        label={t('calendar.endDate')}
        defaultValue={isTerm ? getDefaultTermEnd(startDate) : startDate}
        minimumDate={form.values.start_date || undefined}
        {...form.bindField('end_date')}
      />
      {!isTerm && (
        <ClassesField label={t('calendar.closedClasses')} {...form.bindField('class_ids')} />
      )}
      <Notice icon="information-circle" message={t(`calendar.${kind}.explanation`)} />
    </FormScreen>
  );
}
