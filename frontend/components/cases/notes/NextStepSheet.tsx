import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField, FormSheet } from '@/components/ui';
import { useCreateNote } from '@/hooks/cases/useCaseMutations';
import type { NoteValues } from '@/hooks/cases/useNoteForm';
import { useForm } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { TimelinePupil } from '@/services/api/generated';
import { addDays } from '@/utils/domain/dates';
import { object, string } from '@/utils/domain/validation';
import { formatFullName } from '@/utils/formatting/names';

import { ActionField } from './ActionField';

const validationSchema = object({ next_follow_up_date: string().required() });

interface NextStepSheetProps {
  pupil: TimelinePupil;
  onClose: () => void;
}

export function NextStepSheet({ pupil, onClose }: NextStepSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday(pupil.school_id);
  const createNote = useCreateNote(pupil.id, t('cases.nextStep.saved'));
  const form = useForm<Pick<NoteValues, 'next_action' | 'next_follow_up_date'>>({
    initialValues: { next_action: '', next_follow_up_date: addDays(today, 1) },
    validationSchema,
    async onSubmit({ next_action, next_follow_up_date }) {
      await createNote.mutateAsync({ next_action: next_action || null, next_follow_up_date });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('cases.nextStep.title')}
      subtitle={formatFullName(pupil)}
      form={form}
      onClose={onClose}
    >
      <ActionField label={t('cases.nextStep.action')} {...form.bindField('next_action')} />
      <DateTimeField
        mode="date"
        label={t('cases.nextStep.date')}
        hint={t('cases.note.readers.shared')}
        minimumDate={today}
        defaultValue={today}
        {...form.bindField('next_follow_up_date')}
      />
    </FormSheet>
  );
}
