import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenScrollView, SkeletonBlock, Text, type Tone } from '@/components/ui';
import { useSchoolNow } from '@/hooks/useSchoolClock';
import type { TimetableSlot } from '@/services/api/generated';
import { getWeekday, SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import {
  getGridScale,
  type GridCell,
  type GridScale,
  listFreeCells,
  listGridBlocks,
} from '@/utils/domain/timetableGrid';
import { formatWeekday } from '@/utils/formatting/dates';

import { FreeCell, GRID_MAX_FONT_SCALE, LessonCell } from './GridCells';

const CELL_TONES: Tone[] = ['accent', 'success', 'info', 'warning'];

function WeekdayHeader({ currentWeekday }: { currentWeekday: number }): ReactElement {
  return (
    <View className="mx-5 flex-row pb-1 pl-8">
      {SCHOOL_WEEKDAYS.map((weekday) => {
        const isToday = weekday === currentWeekday;
        return (
          <View
            key={weekday}
            className={clsx(
              'flex-1 items-center rounded-[12px] py-1.5',
              isToday ? 'bg-primary' : 'bg-transparent',
            )}
          >
            <Text
              variant="secondary"
              weight="semibold"
              color={isToday ? 'on-primary' : 'muted'}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function HourLines({ scale }: { scale: GridScale }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="absolute inset-0">
      {Array.from({ length: scale.endHour - scale.startHour + 1 }, (_, index) => (
        <View
          key={index}
          className="absolute inset-x-0 h-5 flex-row items-center"
          style={{ top: index * scale.hourHeight }}
        >
          <Text variant="caption" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE} className="w-8">
            {t('timetable.hour', { hour: String(scale.startHour + index).padStart(2, '0') })}
          </Text>
          <View className="h-px flex-1 bg-outline" />
        </View>
      ))}
    </View>
  );
}

interface WeekGridProps {
  slots: TimetableSlot[];
  /** The field that a cell shows, and that gives it its colour. */
  labelField: 'subject' | 'class_name';
  /** A cell has several slots when they overlap. */
  onSelectSlots: (slots: TimetableSlot[]) => void;
  /** Makes the free time pressable. */
  onSelectFreeCell?: (cell: GridCell) => void;
}

export function WeekGrid({
  slots,
  labelField,
  onSelectSlots,
  onSelectFreeCell,
}: WeekGridProps): ReactElement {
  const { date, time } = useSchoolNow();
  const currentWeekday = getWeekday(date);
  const scale = getGridScale(slots);
  const height = (scale.endHour - scale.startHour) * scale.hourHeight;
  const labels = [...new Set(slots.map((slot) => slot[labelField]))];
  const blocks = listGridBlocks(slots);
  const getTone = (slot: TimetableSlot): Tone =>
    CELL_TONES[labels.indexOf(slot[labelField]) % CELL_TONES.length] ?? 'accent';

  return (
    <>
      <WeekdayHeader currentWeekday={currentWeekday} />
      <ScreenScrollView>
        <View className="flex-row py-2.5 pl-8">
          <HourLines scale={scale} />
          {SCHOOL_WEEKDAYS.map((weekday) => (
            <View key={weekday} className="flex-1" style={{ height }}>
              {blocks
                .filter((block) => block.weekday === weekday)
                .map((block) => (
                  <LessonCell
                    key={block.start}
                    block={block}
                    labels={[...new Set(block.slots.map((slot) => slot[labelField]))]}
                    tone={getTone(block.slots[0])}
                    scale={scale}
                    isInProgress={
                      weekday === currentWeekday && block.start <= time && time < block.end
                    }
                    onPress={() => onSelectSlots(block.slots)}
                  />
                ))}
              {onSelectFreeCell &&
                listFreeCells(slots, weekday).map((cell) => (
                  <FreeCell
                    key={cell.start}
                    cell={cell}
                    scale={scale}
                    onPress={() => onSelectFreeCell(cell)}
                  />
                ))}
            </View>
          ))}
        </View>
      </ScreenScrollView>
    </>
  );
}

export function WeekGridSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-1 pl-8">
      {SCHOOL_WEEKDAYS.map((weekday) => (
        <View key={weekday} className="flex-1 gap-1">
          <SkeletonBlock className="mb-3 h-8 rounded-[12px]" />
          <SkeletonBlock className={clsx('rounded-[12px]', weekday % 2 === 0 ? 'h-14' : 'h-28')} />
          <SkeletonBlock className="h-28 rounded-[12px]" />
          <SkeletonBlock className="mt-14 h-14 rounded-[12px]" />
        </View>
      ))}
    </View>
  );
}
