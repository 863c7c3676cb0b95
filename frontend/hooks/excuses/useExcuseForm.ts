import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Form, useForm } from '@/hooks/useForm';
import { usePermissions } from '@/hooks/usePermissions';
import limits from '@/services/api/generated/limits.json';
import type { ExcuseDates } from '@/utils/domain/excuses';
import { object, string } from '@/utils/domain/validation';

import { useCreateExcuse } from './useCreateExcuse';

export const EXCUSE_SCOPES = ['lesson', 'day', 'range'] as const;

export interface ExcuseFormValues {
  scope: (typeof EXCUSE_SCOPES)[number];
  start_date: string;
  end_date: string;
  slot_id: string;
  note: string;
}

interface ExcuseFormOptions {
  pupilId: string;
  dates: ExcuseDates;
  slotId?: string;
}

export function getDatesScope({ start_date, end_date }: ExcuseDates): 'day' | 'range' {
  return start_date === end_date ? 'day' : 'range';
}

export function useExcuseForm({
  pupilId,
  dates,
  slotId = '',
}: ExcuseFormOptions): Form<ExcuseFormValues> {
  const { t } = useTranslation();
  const creation = useCreateExcuse();
  const navigation = useNavigation();
  const { can } = usePermissions();
  const noteSchema = string().trim().max(limits.max_excuse_note_length);

  return useForm<ExcuseFormValues>({
    initialValues: {
      scope: slotId ? 'lesson' : getDatesScope(dates),
      ...dates,
      slot_id: slotId,
      note: '',
    },
    validationSchema: object({
      slot_id: string().when('scope', ([scope], schema) =>
        scope === 'lesson' ? schema.required(t('excuses.form.lessonRequired')) : schema,
      ),
      note: can('excuseAbsence') ? noteSchema : noteSchema.required(t('excuses.form.noteRequired')),
    }),
    async onSubmit({ scope, start_date, end_date, slot_id, note }) {
      await creation.mutateAsync({
        pupil_id: pupilId,
        start_date,
        end_date: scope === 'range' ? end_date : start_date,
        slot_id: scope === 'lesson' ? slot_id : null,
        note,
      });
      navigation.goBack();
    },
  });
}
