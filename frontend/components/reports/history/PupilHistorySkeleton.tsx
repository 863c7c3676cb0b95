import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, SkeletonBlock, SkeletonCards } from '@/components/ui';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';

const WEEK_COUNT = 5;

export function MonthHeatmapSkeleton(): ReactElement {
  return (
    <View className="gap-1">
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-1">
          {SCHOOL_WEEKDAYS.map((weekday) => (
            <SkeletonBlock key={weekday} className="h-11 flex-1 rounded-[12px]" />
          ))}
        </View>
      ))}
    </View>
  );
}

export function PupilHistorySkeleton(): ReactElement {
  return (
    <>
      <View className="flex-row items-center gap-4">
        <SkeletonBlock className="size-20 rounded-full" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-5 w-2/5 rounded-full" />
          <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
        </View>
      </View>
      <Card className="gap-4">
        <SkeletonBlock className="h-5 w-2/5 self-center rounded-full" />
        <MonthHeatmapSkeleton />
      </Card>
      <SkeletonBlock className="h-12 rounded-button" />
      <SkeletonCards cardCount={1} />
    </>
  );
}
