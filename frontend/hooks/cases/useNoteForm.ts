import { type Form, useForm } from '@/hooks/useForm';
import { i18n } from '@/i18n';
import type { AbsenceCause, FollowUpAction, PupilNoteCreate } from '@/services/api/generated';
import { object, string } from '@/utils/domain/validation';

export interface NoteValues {
  action: FollowUpAction | '';
  cause: AbsenceCause | '';
  text: string;
  next_follow_up_date: string;
  next_action: FollowUpAction | '';
  is_confidential: boolean;
}

const INITIAL_VALUES: NoteValues = {
  action: '',
  cause: '',
  text: '',
  next_follow_up_date: '',
  next_action: '',
  is_confidential: false,
};

const validationSchema = object({
  text: string()
    .trim()
    .test(
      'has-content',
      () => i18n.t('alerts.note.empty'),
      (text, { parent }) =>
        [text, parent.action, parent.cause, parent.next_follow_up_date].some(Boolean),
    ),
});

export function useNoteForm(saveNote: (note: PupilNoteCreate) => Promise<void>): Form<NoteValues> {
  return useForm<NoteValues>({
    initialValues: INITIAL_VALUES,
    validationSchema,
    onSubmit: (values) =>
      saveNote({
        action: values.action || null,
        cause: values.cause || null,
        text: values.text.trim() || null,
        next_follow_up_date: values.next_follow_up_date || null,
        next_action: (values.next_follow_up_date && values.next_action) || null,
        is_confidential: values.is_confidential,
      }),
  });
}
