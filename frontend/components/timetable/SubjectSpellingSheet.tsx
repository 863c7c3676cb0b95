import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, Notice, SelectField, TextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useForm } from '@/hooks/useForm';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  listSubjects,
  listSubjectsQueryKey,
  renameSubjectMutation,
  type TimetableSlot,
} from '@/services/api/generated';
import { getFullListOptions } from '@/services/api/pagination';
import { queryClient } from '@/services/api/queryClient';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { nameSchema, object } from '@/utils/domain/validation';

interface SubjectSpellingSheetProps {
  slot: TimetableSlot;
  onClose: () => void;
}

export function SubjectSpellingSheet({
  slot: { school_id, subject },
  onClose,
}: SubjectSpellingSheetProps): ReactElement {
  const { t } = useTranslation();
  const subjectOptions = getFullListOptions(listSubjects, listSubjectsQueryKey, {
    school_id,
    include_ended: true,
  });
  const names = useScreenQuery(subjectOptions).data?.map(({ name }) => name) ?? [subject];
  const renameSubject = useApiMutation(['timetable'], renameSubjectMutation());

  /** Two subjects that get one name cannot be separated again. */
  async function confirmMerge(name: string, newName: string): Promise<boolean> {
    const subjects = await queryClient.fetchQuery(subjectOptions);
    if (newName === name || !subjects.some((other) => other.name === newName)) return true;
    return requestConfirmation({
      title: t('timetable.spelling.mergeTitle', { name, newName }),
      message: t('timetable.spelling.mergeMessage', { newName }),
      confirmLabel: t('timetable.spelling.merge'),
    });
  }

  const form = useForm({
    initialValues: { name: subject, new_name: subject },
    validationSchema: object({ new_name: nameSchema }),
    async onSubmit(values) {
      if (!(await confirmMerge(values.name, values.new_name.trim()))) return;
      await renameSubject.mutateAsync({ body: { ...values, school_id } });
      showToast(t('timetable.spelling.done'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('timetable.spelling.title')}
      form={form}
      submitLabel={t('timetable.spelling.submit')}
      onClose={onClose}
    >
      <SelectField
        label={t('timetable.form.subject')}
        options={names.map((name) => ({ value: name, label: name }))}
        value={form.values.name}
        onChange={(name) => form.setValues({ name, new_name: name })}
      />
      <TextField
        label={t('timetable.spelling.newName')}
        onSubmit={form.submit}
        {...form.bindField('new_name')}
      />
      <Notice icon="information-circle" message={t('timetable.spelling.explanation')} />
    </FormSheet>
  );
}
