import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, SkeletonBlock, SkeletonRows } from '@/components/ui';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';

export function ChildCardSkeleton(): ReactElement {
  return (
    <Card className="gap-4">
      <SkeletonRows rowCount={1} />
      <View className="flex-row justify-between">
        {SCHOOL_WEEKDAYS.map((weekday) => (
          <SkeletonBlock key={weekday} className="size-10 rounded-full" />
        ))}
      </View>
      <SkeletonBlock className="h-12 rounded-button" />
    </Card>
  );
}
