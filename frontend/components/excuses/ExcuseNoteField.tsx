import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SuggestionChips, TextField } from '@/components/ui';
import { useClassSummary } from '@/hooks/pupils/classes/useClasses';
import type { FieldBinding } from '@/hooks/useForm';
import { usePermissions } from '@/hooks/usePermissions';
import limits from '@/services/api/generated/limits.json';
import { joinDetails } from '@/utils/formatting/text';

const SUGGESTED_REASONS = [
  'illness',
  'appointment',
  'family',
  'transport',
  'fees',
  'work',
] as const;

export function ExcuseNoteField({
  classId,
  ...binding
}: FieldBinding<string> & { classId: string }): ReactElement {
  const { t } = useTranslation();
  const canExcuse = usePermissions().can('excuseAbsence');
  const { value } = binding;
  // Until the class is known, the hint names everyone who might read the note.
  const readers =
    useClassSummary(classId).data?.supervisors.length === 0 ? 'office' : 'supervisors';
  const suggestions: string[] = SUGGESTED_REASONS.map((reason) => t(`excuses.reasons.${reason}`));
  // A suggestion replaces the note, so none is offered once the note has typed text.
  const showsSuggestions = value === '' || suggestions.includes(value);
  const lengthLabel = `${value.length}/${limits.max_excuse_note_length}`;
  return (
    <View className="gap-1">
      <TextField
        label={t(`excuses.form.${canExcuse ? 'admin' : 'parent'}.noteLabel`)}
        hint={joinDetails(lengthLabel, t(`excuses.form.readers.${readers}`))}
        isOptional={canExcuse}
        multiline
        autoCapitalize="sentences"
        maxLength={limits.max_excuse_note_length}
        {...binding}
      />
      {showsSuggestions && (
        <View className="flex-row flex-wrap gap-x-2">
          <SuggestionChips suggestions={suggestions} {...binding} />
        </View>
      )}
    </View>
  );
}
