import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/tokens';
import { formatRate } from '@/utils/formatting/numbers';

import { Text } from './Text';

const DEFAULT_SIZE = 72;

interface RateRingProps {
  /** What the rate measures, for screen readers. */
  label: string;
  rate: number | null;
  color?: ColorName;
  size?: number;
}

export function RateRing({
  label,
  rate,
  color = 'primary',
  size = DEFAULT_SIZE,
}: RateRingProps): ReactElement {
  const palette = usePalette();
  const isSmall = size < DEFAULT_SIZE;
  const strokeWidth = isSmall ? 5 : 6;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${formatRate(rate)}`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.control} />
        {rate ? (
          <Circle
            {...circle}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * rate) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      <Text
        variant={isSmall ? 'caption' : 'body'}
        weight="bold"
        color="foreground"
        allowFontScaling={false}
      >
        {formatRate(rate)}
      </Text>
    </View>
  );
}
