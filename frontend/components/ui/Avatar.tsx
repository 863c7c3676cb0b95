import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/utils/formatting/names';

import { Text } from './Text';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-control"
      style={{ width: size, height: size }}
    >
      <Text
        variant={size > 44 ? 'section' : 'secondary'}
        weight="semibold"
        color="accent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
