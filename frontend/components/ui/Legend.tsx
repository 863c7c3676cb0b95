import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/tokens';

import { Text } from './Text';

export function Legend({ items }: { items: { label: string; color: ColorName }[] }): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {items.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="size-2.5 rounded-[3px]" style={{ backgroundColor: palette[color] }} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
