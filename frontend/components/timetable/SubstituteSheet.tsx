import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, Notice, QueryBoundary, SelectField, SkeletonFields } from '@/components/ui';
import { useMembers } from '@/hooks/members/useMembers';
import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useForm } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { createSubstitutionMutation, type TimetableSlot } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { addMonths } from '@/utils/domain/dates';
import { listLessonDates } from '@/utils/domain/lessons';
import { getEarliestTeacherRollDate } from '@/utils/domain/rolls';
import { object, string } from '@/utils/domain/validation';
import { formatDate, formatTimeRange } from '@/utils/formatting/dates';
import { formatLessonTitle } from '@/utils/formatting/rolls';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

import { TeacherField } from './TeacherField';

const MAX_DATE_COUNT = 8;
// Longer than the closure between two school years.
const FUTURE_MONTH_COUNT = 6;

interface SubstituteSheetProps {
  slot: TimetableSlot;
  onClose: () => void;
}

export function SubstituteSheet({ slot, onClose }: SubstituteSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const teachers = useMembers(slot.school_id, 'teacher');
  const closures = useCalendar(slot.school_id).data?.closures ?? [];
  const dates = listLessonDates(
    slot,
    getEarliestTeacherRollDate(today),
    addMonths(today, FUTURE_MONTH_COUNT),
    closures,
  ).slice(0, MAX_DATE_COUNT);
  // The closures can load after the form is initialized, so the default stays outside its values.
  const defaultDate = dates.find((date) => date >= today) ?? '';

  const createSubstitution = useApiMutation(['timetable'], createSubstitutionMutation());
  const form = useForm({
    initialValues: { date: '', teacher_member_id: '' },
    validationSchema: object({ teacher_member_id: string().required() }),
    async onSubmit(values) {
      const body = { ...values, slot_id: slot.id, date: values.date || defaultDate };
      await createSubstitution.mutateAsync({ body });
      showToast(t('timetable.substitute.assigned'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('timetable.substitute.title')}
      subtitle={joinDetails(formatLessonTitle(slot), formatTimeRange(slot))}
      form={form}
      submitLabel={t('timetable.substitute.assign')}
      onClose={onClose}
    >
      <SelectField
        label={t('timetable.substitute.date')}
        options={dates.map((value) => ({
          value,
          label: capitalizeText(formatDate(value, 'long')),
        }))}
        {...form.bindField('date')}
        value={form.values.date || defaultDate}
      />
      <QueryBoundary isInline query={teachers} skeleton={<SkeletonFields fieldCount={1} />}>
        {(members) => (
          <TeacherField
            label={t('timetable.substitute.label')}
            teachers={members.filter(({ id }) => id !== slot.teacher_member_id)}
            {...form.bindField('teacher_member_id')}
          />
        )}
      </QueryBoundary>
      <Notice icon="information-circle" message={t('timetable.substitute.explanation')} />
    </FormSheet>
  );
}
