import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PupilSheetProps } from '@/components/pupils/EnrollmentSheets';
import { DateTimeField, FormSheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useForm } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { type AbsenceCause, withdrawPupilMutation } from '@/services/api/generated';
import { confirmRecordDeletion } from '@/services/conflictingRecords';
import { showToast } from '@/stores/toastStore';
import { addDays, addMonths } from '@/utils/domain/dates';
import type { PupilEnrollment } from '@/utils/domain/pupilValues';
import { object, string } from '@/utils/domain/validation';
import { formatFullName } from '@/utils/formatting/names';

import { CauseField } from './notes/CauseField';

interface LeaveValues {
  date: string;
  expected_return_date: string;
  cause: AbsenceCause | '';
}

const validationSchema = object({ expected_return_date: string().required() });

/** For a pupil who is already on leave, it changes only the expected return date. */
export function LeaveSheet({ pupil, onClose }: PupilSheetProps<PupilEnrollment>): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const withdrawPupil = useApiMutation(['pupils'], withdrawPupilMutation());
  const isNew = !pupil.withdrawn;
  const form = useForm<LeaveValues>({
    initialValues: {
      date: pupil.withdrawal_date ?? today,
      expected_return_date: pupil.expected_return_date ?? '',
      cause: '',
    },
    validationSchema,
    async onSubmit({ cause, ...dates }) {
      const deletion = isNew ? await confirmRecordDeletion(pupil, { date: dates.date }) : {};
      if (!deletion) return;
      await withdrawPupil.mutateAsync({
        path: { pupil_id: pupil.id },
        body: { ...dates, ...deletion, reason: 'leave', cause: cause || null },
      });
      showToast(t('cases.leave.done'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(isNew ? 'cases.leave.title' : 'cases.leave.change')}
      subtitle={formatFullName(pupil)}
      form={form}
      onClose={onClose}
    >
      {isNew && (
        <DateTimeField
          mode="date"
          label={t('cases.leave.startDate')}
          hint={t('cases.leave.hint')}
          defaultValue={today}
          minimumDate={pupil.enrollment_start_date ?? undefined}
          maximumDate={today}
          {...form.bindField('date')}
        />
      )}
      <DateTimeField
        mode="date"
        label={t('cases.leave.returnDate')}
        hint={t('cases.leave.returnHint')}
        defaultValue={addMonths(today, 1)}
        minimumDate={addDays(today, 1)}
        {...form.bindField('expected_return_date')}
      />
      {isNew && (
        <CauseField hint={t('cases.note.readers.confidential')} {...form.bindField('cause')} />
      )}
    </FormSheet>
  );
}
