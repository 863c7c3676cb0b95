import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Chip,
  DateTimeField,
  FieldFrame,
  FormSheet,
  IconButton,
  SelectField,
  TextField,
} from '@/components/ui';
import type { AlertActions } from '@/hooks/alerts/useAlertActions';
import { useForm } from '@/hooks/useForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { i18n } from '@/i18n';
import type { AbsenceCause, Alert, FollowUpAction } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { addDays } from '@/utils/domain/dates';
import { object, string } from '@/utils/domain/validation';
import { formatFullName } from '@/utils/formatting/names';

const ACTIONS: FollowUpAction[] = ['call', 'meeting', 'home_visit', 'referral'];
const CAUSES: AbsenceCause[] = [
  'illness',
  'fees',
  'work',
  'distance',
  'family',
  'pregnancy_or_marriage',
  'safety',
  'other',
];

interface NoteValues {
  action: FollowUpAction | '';
  cause: AbsenceCause | '';
  note: string;
  next_follow_up_date: string;
}

const validationSchema = object({
  note: string()
    .trim()
    .test(
      'has-content',
      () => i18n.t('alerts.note.empty'),
      (_text, { parent }) => Object.values(parent).some(Boolean),
    ),
});

function describeAlerts([firstAlert, ...otherAlerts]: Alert[]): string {
  return firstAlert && otherAlerts.length === 0
    ? formatFullName(firstAlert.pupil)
    : i18n.t('alerts.alertCount', { count: otherAlerts.length + 1 });
}

export function AlertNoteSheet({ actions }: { actions: AlertActions }): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const form = useForm<NoteValues>({
    initialValues: { action: '', cause: '', note: '', next_follow_up_date: '' },
    validationSchema,
    onSubmit: ({ action, cause, note, next_follow_up_date }) =>
      actions.saveNote({
        action: action || null,
        cause: cause || null,
        note: note.trim() || null,
        next_follow_up_date: next_follow_up_date || null,
      }),
  });
  const { values, setValues } = form;

  return (
    <FormSheet
      title={t('alerts.note.title')}
      subtitle={describeAlerts(actions.noteAlerts)}
      form={form}
      onClose={actions.closeNoteSheet}
    >
      <FieldFrame label={t('alerts.note.action')}>
        <View className="flex-row flex-wrap gap-x-2">
          {ACTIONS.map((action) => (
            <Chip
              key={action}
              label={t(`alerts.note.actions.${action}`)}
              isSelected={values.action === action}
              onPress={() => setValues({ action: values.action === action ? '' : action })}
            />
          ))}
        </View>
      </FieldFrame>
      <TextField
        label={t('alerts.note.text')}
        hint={t('alerts.note.privacy')}
        multiline
        maxLength={limits.max_note_length}
        {...form.bindField('note')}
      />
      <SelectField<NoteValues['cause']>
        label={t('alerts.note.cause')}
        options={[
          { value: '', label: t('alerts.note.unknownCause') },
          ...CAUSES.map((value) => ({ value, label: t(`alerts.note.causes.${value}`) })),
        ]}
        {...form.bindField('cause')}
      />
      {actions.noteAlerts.some(({ state }) => state !== 'resolved') && (
        <View className="flex-row items-end gap-2">
          <View className="flex-1">
            <DateTimeField
              label={t('alerts.note.nextDate')}
              isOptional
              mode="date"
              minimumDate={today}
              defaultValue={addDays(today, 1)}
              {...form.bindField('next_follow_up_date')}
            />
          </View>
          {values.next_follow_up_date !== '' && (
            <IconButton
              isPlain
              icon="close"
              label={t('alerts.note.removeDate')}
              onPress={() => setValues({ next_follow_up_date: '' })}
            />
          )}
        </View>
      )}
    </FormSheet>
  );
}
