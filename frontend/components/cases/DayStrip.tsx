import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecentDay } from '@/services/api/generated';

/** Each kind of day has its own shape as well as its own colour. */
const BAR_CLASSES = {
  missed: 'h-full bg-danger',
  partial: 'h-3/5 bg-warning',
  excused: 'h-full border-2 border-info',
  attended: 'h-1/5 bg-success',
};

type DayKind = keyof typeof BAR_CLASSES;

function getDayKind({ lesson_count, absent_count, unexcused_count }: RecentDay): DayKind {
  if (absent_count === 0) return 'attended';
  if (unexcused_count === 0) return 'excused';
  return absent_count === lesson_count ? 'missed' : 'partial';
}

interface DayStripProps {
  /** Oldest first. */
  days: RecentDay[];
  isLarge?: boolean;
  /** Draws a line between the days up to this date and the later ones. */
  markerDate?: string;
}

export function DayStrip({ days, isLarge, markerDate }: DayStripProps): ReactElement | null {
  const { t } = useTranslation();
  if (days.length === 0) return null;

  const countDays = (kind: DayKind): number =>
    days.filter((day) => getDayKind(day) === kind).length;
  const label = t('cases.strip', {
    total: days.length,
    missed: countDays('missed'),
    partial: countDays('partial'),
    excused: countDays('excused'),
  });
  const sizeClasses = isLarge ? 'max-w-7 flex-1 rounded-[5px]' : 'w-[7px] rounded-[3px]';
  const bars = days.map((day) => (
    <View key={day.date} className={clsx(sizeClasses, BAR_CLASSES[getDayKind(day)])} />
  ));
  if (markerDate) {
    const markerIndex = days.filter(({ date }) => date <= markerDate).length;
    bars.splice(
      markerIndex,
      0,
      <View key="marker" className="h-10 w-0.5 rounded-full bg-accent" />,
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={clsx('flex-row items-end', isLarge ? 'mt-2 h-8 gap-1' : 'h-5 gap-[3px]')}
    >
      {bars}
    </View>
  );
}
