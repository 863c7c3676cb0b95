import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { Text } from './Text';
import type { TextColor } from './tones';
import { Touchable } from './Touchable';

// Above the mean advance width of the characters of a rate, and of a label.
const VALUE_CHARACTER_WIDTH = 14.5;
const LABEL_CHARACTER_WIDTH = 8.8;

interface MetricProps {
  value: string;
  label: string;
  color?: TextColor;
  onPress?: () => void;
}

export function Metric({ value, label, color, onPress }: MetricProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const labelScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const wordWidths = label
    .split(' ')
    .map(({ length }) => length * LABEL_CHARACTER_WIDTH * labelScale);
  const content = (
    <>
      <Text
        variant="metric"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={!isNarrow}
      >
        {value}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="text-center">
        {label}
      </Text>
    </>
  );
  const props = {
    className: 'flex-1 items-center',
    style: { minWidth: Math.max(value.length * VALUE_CHARACTER_WIDTH, ...wordWidths) },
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
