import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, Notice, SelectField } from '@/components/ui';
import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useSlotVersions } from '@/hooks/timetable/useSlots';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useForm } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { createSubstitutionMutation, type TimetableSlot } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { addMonths } from '@/utils/domain/dates';
import { getEarliestTeacherRollDate } from '@/utils/domain/rolls';
import { findVersionOn, listVersionLessons } from '@/utils/domain/slotVersions';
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
  const closures = useCalendar(slot.school_id).data?.closures ?? [];
  const versions = useSlotVersions(slot);
  const dates = listVersionLessons(
    versions,
    getEarliestTeacherRollDate(today),
    addMonths(today, FUTURE_MONTH_COUNT),
    closures,
  )
    .slice(0, MAX_DATE_COUNT)
    .map(({ date }) => date);
  // The closures can load after the form is initialized, so the default stays outside its values.
  const defaultDate = dates.find((date) => date >= today) ?? '';
  const getSlotOn = (date: string): TimetableSlot => findVersionOn(versions, date) ?? slot;

  const createSubstitution = useApiMutation(['timetable'], createSubstitutionMutation());
  const form = useForm({
    initialValues: { date: '', teacher_member_id: '' },
    validationSchema: object({ teacher_member_id: string().required() }),
    async onSubmit(values) {
      const date = values.date || defaultDate;
      const body = { ...values, slot_id: getSlotOn(date).id, date };
      await createSubstitution.mutateAsync({ body });
      showToast(t('timetable.substitute.assigned'));
      onClose();
    },
  });
  const selectedDate = form.values.date || defaultDate;
  const selectedSlot = getSlotOn(selectedDate);

  return (
    <FormSheet
      title={t('timetable.substitute.title')}
      subtitle={joinDetails(formatLessonTitle(selectedSlot), formatTimeRange(selectedSlot))}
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
        value={selectedDate}
      />
      <TeacherField
        label={t('timetable.substitute.label')}
        excludedIds={[selectedSlot.teacher_member_id]}
        {...form.bindField('teacher_member_id')}
      />
      <Notice icon="information-circle" message={t('timetable.substitute.explanation')} />
    </FormSheet>
  );
}
