import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SkeletonBlock } from '@/components/ui';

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
      <SkeletonBlock className="h-80 rounded-card" />
      <SkeletonBlock className="h-12 rounded-button" />
      <SkeletonBlock className="h-32 rounded-row" />
    </>
  );
}
