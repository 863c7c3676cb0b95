import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField, FormSheet, SelectField } from '@/components/ui';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useForm } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { i18n } from '@/i18n';
import {
  type ExitReason,
  type Pupil,
  reenrollPupilMutation,
  updatePupilMutation,
  withdrawPupilMutation,
} from '@/services/api/generated';
import { confirmRecordDeletion } from '@/services/conflictingRecords';
import { showToast } from '@/stores/toastStore';
import { EXIT_REASONS, type PupilEnrollment } from '@/utils/domain/pupilValues';
import { object, string } from '@/utils/domain/validation';
import { formatDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

export interface PupilSheetProps<PupilFields = Pupil> {
  pupil: PupilFields;
  onClose: () => void;
}

const classSchema = object({ class_id: string().required() });
const withdrawalSchema = object({
  date: string().required(),
  reason: string<ExitReason>().required(),
});

function showClassToast(pupil: Pupil): void {
  showToast(i18n.t('pupils.move.done', { name: pupil.first_name, className: pupil.class_name }));
}

export function MovePupilSheet({ pupil, onClose }: PupilSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const classOptions = useClassOptions(pupil.school_id);
  const options = classOptions.filter(({ value }) => value !== pupil.class_id);
  const isOnlyClass = classOptions.length > 0 && options.length === 0;
  const updatePupil = useApiMutation(['pupils'], updatePupilMutation());
  const form = useForm({
    initialValues: { class_id: '', enrollment_start_date: today },
    validationSchema: classSchema,
    async onSubmit(values) {
      const { class_id, enrollment_start_date: date } = values;
      const deletion = await confirmRecordDeletion(pupil, { class_id, date });
      if (!deletion) return;
      const body = { ...values, ...deletion };
      showClassToast(await updatePupil.mutateAsync({ path: { pupil_id: pupil.id }, body }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('pupils.move.title')}
      subtitle={formatFullName(pupil)}
      form={form}
      submitLabel={t('pupils.move.submit')}
      onClose={onClose}
    >
      <SelectField
        label={t('pupils.move.newClass')}
        hint={isOnlyClass ? t('pupils.move.noOtherClass') : undefined}
        options={options}
        {...form.bindField('class_id')}
      />
      <DateTimeField
        mode="date"
        label={t('pupils.enrollmentDate.label')}
        hint={t('pupils.move.message', { className: pupil.class_name })}
        defaultValue={today}
        minimumDate={pupil.enrollment_start_date ?? undefined}
        maximumDate={today}
        {...form.bindField('enrollment_start_date')}
      />
    </FormSheet>
  );
}

export function EnrollmentDateSheet({ pupil, onClose }: PupilSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const updatePupil = useApiMutation(['pupils'], updatePupilMutation());
  const form = useForm({
    initialValues: { enrollment_start_date: pupil.enrollment_start_date ?? '' },
    validationSchema: object({ enrollment_start_date: string().required() }),
    async onSubmit(values) {
      const date = values.enrollment_start_date;
      const deletion = await confirmRecordDeletion(pupil, { class_id: pupil.class_id, date });
      if (!deletion) return;
      const body = { ...values, ...deletion };
      await updatePupil.mutateAsync({ path: { pupil_id: pupil.id }, body });
      showToast(t('pupils.enrollmentDate.done'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('pupils.enrollmentDate.title')}
      subtitle={joinDetails(formatFullName(pupil), pupil.class_name)}
      form={form}
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        label={t('pupils.enrollmentDate.label')}
        hint={t('pupils.enrollmentDate.hint')}
        defaultValue={today}
        maximumDate={today}
        {...form.bindField('enrollment_start_date')}
      />
    </FormSheet>
  );
}

export function WithdrawalSheet({
  pupil,
  initialReason,
  onClose,
}: PupilSheetProps<PupilEnrollment> & { initialReason?: ExitReason }): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const withdrawPupil = useApiMutation(['pupils'], withdrawPupilMutation());
  const form = useForm<{ date: string; reason?: ExitReason }>({
    initialValues: { date: pupil.withdrawal_date ?? today, reason: initialReason },
    validationSchema: withdrawalSchema,
    async onSubmit(values) {
      const deletion = await confirmRecordDeletion(pupil, { date: values.date });
      if (!deletion) return;
      const body = { ...withdrawalSchema.validateSync(values), ...deletion };
      await withdrawPupil.mutateAsync({ path: { pupil_id: pupil.id }, body });
      showToast(t('pupils.withdrawal.done', { name: formatFullName(pupil) }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('pupils.withdrawal.title')}
      subtitle={formatFullName(pupil)}
      form={form}
      submitLabel={t('pupils.withdrawal.submit')}
      onClose={onClose}
    >
      <SelectField
        label={t('pupils.withdrawal.reason')}
        options={EXIT_REASONS.map((value) => ({ value, label: t(`pupils.exitReasons.${value}`) }))}
        {...form.bindField('reason')}
      />
      {!pupil.withdrawn && (
        <DateTimeField
          mode="date"
          label={t('pupils.withdrawal.date')}
          hint={t('pupils.withdrawal.hint')}
          defaultValue={today}
          minimumDate={pupil.enrollment_start_date ?? undefined}
          maximumDate={today}
          {...form.bindField('date')}
        />
      )}
    </FormSheet>
  );
}

export function ReenrollmentSheet({
  pupil,
  onClose,
}: PupilSheetProps<PupilEnrollment>): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const withdrawalDate = pupil.withdrawal_date ?? today;
  const options = useClassOptions(pupil.school_id);
  // options is empty until the classes have loaded.
  const isFormerClassActive =
    options.length === 0 || options.some(({ value }) => value === pupil.class_id);
  const reenrollPupil = useApiMutation(['pupils'], reenrollPupilMutation());
  const form = useForm({
    initialValues: { class_id: isFormerClassActive ? pupil.class_id : '', date: today },
    validationSchema: classSchema,
    async onSubmit(body) {
      showClassToast(await reenrollPupil.mutateAsync({ path: { pupil_id: pupil.id }, body }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('pupils.reenrollment.title')}
      subtitle={formatFullName(pupil)}
      form={form}
      submitLabel={t('pupils.reenrollment.title')}
      onClose={onClose}
    >
      <SelectField label={t('classes.title')} options={options} {...form.bindField('class_id')} />
      <DateTimeField
        mode="date"
        label={t('pupils.reenrollment.date')}
        hint={t('pupils.reenrollment.hint', { date: formatDate(withdrawalDate, 'full') })}
        defaultValue={today}
        minimumDate={withdrawalDate}
        maximumDate={today}
        {...form.bindField('date')}
      />
    </FormSheet>
  );
}
