import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonBlock } from '@/components/ui';

/** The period stepper and the metric row, followed by children. */
export function ReportSkeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <SkeletonBlock className="mt-4 h-4 w-2/5 self-center rounded-full" />
      <View className="mt-2 flex-row gap-6 px-3">
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} className="h-12 flex-1 rounded-input" />
        ))}
      </View>
      {children}
    </>
  );
}
