import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import { setIncluded } from '@/utils/domain/lists';
import { formatWeekday } from '@/utils/formatting/dates';

interface WeekdayChipsProps {
  weekdays: readonly number[];
  value: number[];
  onChange: (value: number[]) => void;
}

export function WeekdayChips({ weekdays, value, onChange }: WeekdayChipsProps): ReactElement {
  return (
    <View className="-mx-0.5 flex-row">
      {weekdays.map((day) => (
        <Chip
          key={day}
          isStretched
          label={formatWeekday(day, 'short')}
          accessibilityLabel={formatWeekday(day, 'long')}
          isSelected={value.includes(day)}
          onPress={() => onChange(setIncluded(value, day, !value.includes(day)))}
        />
      ))}
    </View>
  );
}
