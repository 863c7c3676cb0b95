import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '@/components/ui';
import { useCreateCase } from '@/hooks/cases/useCaseMutations';
import { useForm } from '@/hooks/useForm';
import type { Pupil } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { object, string } from '@/utils/domain/validation';
import { formatFullName } from '@/utils/formatting/names';

const validationSchema = object({ note: string().trim().required() });

interface ConcernSheetProps {
  pupil: Pupil;
  onClose: () => void;
}

export function ConcernSheet({ pupil, onClose }: ConcernSheetProps): ReactElement {
  const { t } = useTranslation();
  const createCase = useCreateCase(t('cases.concern.done'));
  const form = useForm({
    initialValues: { note: '' },
    validationSchema,
    async onSubmit({ note }) {
      await createCase.mutateAsync({ pupil_id: pupil.id, note });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('cases.concern.title')}
      subtitle={formatFullName(pupil)}
      form={form}
      submitLabel={t('cases.concern.submit')}
      onClose={onClose}
    >
      <TextField
        label={t('cases.concern.text')}
        hint={t('cases.note.readers.confidential')}
        multiline
        maxLength={limits.max_note_length}
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}
