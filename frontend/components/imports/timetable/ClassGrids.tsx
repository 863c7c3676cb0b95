import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CellLabel, GRID_MAX_FONT_SCALE } from '@/components/timetable/GridCells';
import { SelectField, Text, TINT_CLASSES } from '@/components/ui';
import type { ImportedSlot } from '@/services/api/generated';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import { formatWeekday } from '@/utils/formatting/dates';
import { formatImportedLesson } from '@/utils/formatting/imports';
import { abbreviateLabel } from '@/utils/formatting/timetableLabels';

function SlotCell({ slot }: { slot: ImportedSlot }): ReactElement {
  const tone = slot.group_name ? 'info' : 'accent';
  return (
    <View
      accessible
      role="group"
      aria-label={formatImportedLesson(slot)}
      className={clsx('grow justify-center rounded-[10px] py-2', TINT_CLASSES[tone])}
    >
      <CellLabel text={abbreviateLabel(slot.subject)} tone={tone} lineCount={2} />
    </View>
  );
}

/** One class's week after the import, with a row for each start time. */
export function ClassGrids({ slots }: { slots: ImportedSlot[] }): ReactElement | null {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState('');
  const classNames = [...new Set(slots.map(({ class_name }) => class_name))].sort();
  const className = classNames.includes(selectedName) ? selectedName : classNames[0];
  const classSlots = slots.filter(({ class_name }) => class_name === className);
  const startTimes = [...new Set(classSlots.map(({ start }) => start))].sort();
  if (className === undefined) return null;

  return (
    <View className="gap-1">
      <SelectField
        label={t('imports.timetable.classGrid')}
        options={classNames.map((name) => ({ value: name, label: name }))}
        value={className}
        onChange={setSelectedName}
      />
      <View className="flex-row gap-0.5 pl-11 pt-2">
        {SCHOOL_WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            weight="semibold"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      {startTimes.map((start) => (
        <View key={start} className="flex-row gap-0.5">
          <Text
            variant="caption"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            className="w-10 self-center"
          >
            {start}
          </Text>
          {SCHOOL_WEEKDAYS.map((weekday) => (
            <View key={weekday} className="flex-1 gap-0.5">
              {classSlots
                .filter((slot) => slot.weekday === weekday && slot.start === start)
                .map((slot) => (
                  <SlotCell key={slot.group_name} slot={slot} />
                ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
