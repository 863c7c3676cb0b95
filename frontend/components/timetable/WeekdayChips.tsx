import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import { formatWeekday } from '@/utils/formatting/dates';

interface WeekdayChipsProps {
  weekdays: readonly number[];
  value: number[];
  onChange: (value: number[]) => void;
}

export function WeekdayChips({ weekdays, value, onChange }: WeekdayChipsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {weekdays.map((day) => {
        const isSelected = value.includes(day);
        return (
          <Chip
            key={day}
            label={formatWeekday(day, 'short')}
            accessibilityLabel={formatWeekday(day, 'long')}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? value.filter((other) => other !== day) : [...value, day])
            }
          />
        );
      })}
    </View>
  );
}
