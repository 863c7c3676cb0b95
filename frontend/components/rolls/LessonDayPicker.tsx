import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkeletonBlock, Text, Touchable } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';
import { getWeekday, SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import type { HomeDay } from '@/utils/domain/teacherHome';
import { formatDate, formatWeekday } from '@/utils/formatting/dates';

interface LessonDayPickerProps {
  days: HomeDay[];
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** A disc or a ring, so that colour is not the only difference. */
function getMarkerClass(progress: HomeDay['progress'], isSelected: boolean): string {
  if (progress === 'complete') return isSelected ? 'bg-on-primary' : 'bg-success';
  return isSelected ? 'border-2 border-on-primary' : 'border-2 border-warning';
}

export function LessonDayPicker({
  days,
  today,
  selectedDate,
  onSelect,
}: LessonDayPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row gap-1.5">
      {days.map(({ date, progress, isExpired }) => {
        const isSelected = date === selectedDate;
        const dateLabel = formatDate(date, 'long');
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={progress ? `${dateLabel}, ${t(`rolls.home.day.${progress}`)}` : dateLabel}
            disabled={isExpired}
            onPress={() => onSelect(date)}
            className={clsx(
              'flex-1 items-center rounded-row border py-2',
              isSelected ? 'bg-primary' : 'bg-control',
              isSelected || date === today ? 'border-primary' : 'border-control',
              isExpired && 'opacity-40',
            )}
          >
            <Text
              variant="caption"
              color={isSelected ? 'on-primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatWeekday(getWeekday(date), 'short')}
            </Text>
            <Text
              variant="section"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              color={isSelected ? 'on-primary' : 'foreground'}
            >
              {formatDate(date, 'day')}
            </Text>
            <View className="size-2">
              {progress && (
                <View
                  className={clsx('flex-1 rounded-full', getMarkerClass(progress, isSelected))}
                />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function LessonDayPickerSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      {SCHOOL_WEEKDAYS.map((weekday) => (
        <SkeletonBlock key={weekday} className="h-[68px] flex-1 rounded-row" />
      ))}
    </View>
  );
}
