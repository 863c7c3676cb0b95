import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { TextColor } from './tones';
import { Touchable } from './Touchable';

// Above the mean advance width of the characters of a rate, in the metric variant.
const CHARACTER_WIDTH = 14.5;

interface MetricProps {
  value: string;
  label: string;
  color?: TextColor;
  onPress?: () => void;
}

export function Metric({ value, label, color, onPress }: MetricProps): ReactElement {
  const content = (
    <>
      <Text variant="metric" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="secondary" className="text-center">
        {label}
      </Text>
    </>
  );
  const props = {
    className: 'flex-1 items-center',
    style: { minWidth: value.length * CHARACTER_WIDTH },
    'aria-label': `${label}: ${value}`,
  };
  return onPress ? (
    <Touchable {...props} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...props} accessible role="group">
      {content}
    </View>
  );
}

export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
