import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

/** The leading column of a lesson's row. */
export function LessonTimes({ start, end }: { start: string; end: string }): ReactElement {
  return (
    <View className="min-w-12 pl-1">
      <Text weight="semibold">{start}</Text>
      <Text variant="secondary">{end}</Text>
    </View>
  );
}
