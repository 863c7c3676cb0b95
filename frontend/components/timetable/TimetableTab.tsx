import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimetablePrintButton } from '@/components/reports/printing/TimetablePrintButton';
import { Chip, ChipRow, TabScreen } from '@/components/ui';
import { useSlots } from '@/hooks/timetable/useSlots';
import { useSchool } from '@/hooks/useMembership';
import type { SlotFilter } from '@/services/queries/timetable';
import { joinDetails } from '@/utils/formatting/text';
import { formatWeeklyHours } from '@/utils/formatting/timetableLabels';

import { WeekTimetable } from './WeekTimetable';

interface TimetableChoice {
  id: string;
  label: string;
  filter: SlotFilter;
}

interface TimetableTabProps {
  /** The first one is shown until the user selects another. */
  choices: [TimetableChoice, ...TimetableChoice[]];
}

export function TimetableTab({ choices }: TimetableTabProps): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const choice = choices.find(({ id }) => id === selectedId) ?? choices[0];
  const slots = useSlots(useSchool().id, choice.filter);
  const owner = choice.filter.class_id ? 'class' : 'teacher';
  const names = new Set(
    slots.data?.map((slot) => (owner === 'class' ? slot.class_name : slot.subject)),
  );
  const weeklyHours = formatWeeklyHours(slots.data);

  return (
    <TabScreen
      title={t('timetable.title')}
      subtitle={
        names.size === 1 ? joinDetails(...names, weeklyHours) : (weeklyHours ?? choice.label)
      }
      action={<TimetablePrintButton query={slots} owner={owner} />}
    >
      {choices.length > 1 && (
        <View className="-mt-2 px-5 pb-1">
          <ChipRow>
            {choices.map(({ id, label }) => (
              <Chip
                key={id}
                label={label}
                role="radio"
                isSelected={id === choice.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <WeekTimetable query={slots} owner={owner} />
    </TabScreen>
  );
}
