import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

/** The leading column of a lesson's row. */
export function LessonTimes({ start, end }: { start: string; end: string }): ReactElement {
  return (
    <View className="min-w-12 pl-1">
      <Text weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {start}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {end}
      </Text>
    </View>
  );
}
