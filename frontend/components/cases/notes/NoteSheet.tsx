import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DateTimeField,
  FormSheet,
  IconButton,
  Notice,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { useNoteForm } from '@/hooks/cases/useNoteForm';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { PupilNoteCreate } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { addDays } from '@/utils/domain/dates';

import { ActionField } from './ActionField';
import { CauseField } from './CauseField';

interface NoteSheetProps {
  subtitle: string;
  onSave: (note: PupilNoteCreate) => Promise<unknown>;
  onClose: () => void;
}

export function NoteSheet({ subtitle, onSave, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const form = useNoteForm((note) => onSave(note).then(onClose));
  const { cause, is_confidential, next_follow_up_date } = form.values;
  const hasNextStep = next_follow_up_date !== '';

  return (
    <FormSheet title={t('alerts.note.title')} subtitle={subtitle} form={form} onClose={onClose}>
      <ActionField label={t('alerts.note.action')} {...form.bindField('action')} />
      <TextField
        label={t('alerts.note.text')}
        multiline
        maxLength={limits.max_note_length}
        {...form.bindField('text')}
      />
      <CauseField {...form.bindField('cause')} />
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <DateTimeField
            label={t('cases.nextStep.title')}
            isOptional
            mode="date"
            minimumDate={today}
            defaultValue={addDays(today, 1)}
            {...form.bindField('next_follow_up_date')}
          />
        </View>
        {hasNextStep && (
          <IconButton
            isPlain
            icon="close"
            label={t('alerts.note.removeDate')}
            onPress={() => form.setValues({ next_follow_up_date: '' })}
          />
        )}
      </View>
      {hasNextStep && (
        <ActionField label={t('cases.nextStep.action')} {...form.bindField('next_action')} />
      )}
      {limits.confidential_causes.includes(cause) ? (
        <Notice icon="lock-closed" message={t('cases.note.alwaysConfidential')} />
      ) : (
        <SwitchRow
          title={t('cases.note.confidential')}
          subtitle={t(`cases.note.readers.${is_confidential ? 'confidential' : 'shared'}`)}
          {...form.bindField('is_confidential')}
        />
      )}
    </FormSheet>
  );
}
