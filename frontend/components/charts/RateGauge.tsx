import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { usePalette } from '@/hooks/useTheme';
import { formatRate } from '@/utils/formatting/numbers';

const RADIUS = 118;
const STROKE_WIDTH = 18;
const MARKER_HALF_LENGTH = 14;
const CENTER = RADIUS + MARKER_HALF_LENGTH + 2;
const SIZE = { width: 2 * CENTER, height: CENTER + STROKE_WIDTH / 2 };
const ARC_LENGTH = Math.PI * RADIUS;
const ARC = {
  d: `M ${CENTER - RADIUS} ${CENTER} A ${RADIUS} ${RADIUS} 0 0 1 ${CENTER + RADIUS} ${CENTER}`,
  fill: 'none',
  strokeLinecap: 'round',
  strokeWidth: STROKE_WIDTH,
} as const;
const MARKER = {
  x1: CENTER - RADIUS - MARKER_HALF_LENGTH,
  x2: CENTER - RADIUS + MARKER_HALF_LENGTH,
  y1: CENTER,
  y2: CENTER,
  strokeLinecap: 'round',
} as const;

interface RateGaugeProps {
  rate: number | null;
  threshold: number;
  caption: string;
}

/** A half circle from 0% to 100%, with a marker at threshold. */
export function RateGauge({ rate, threshold, caption }: RateGaugeProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="items-center justify-end self-center px-8" style={SIZE}>
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        <Path {...ARC} stroke={palette.control} />
        {rate ? (
          <Path
            {...ARC}
            stroke={palette.primary}
            strokeDasharray={[(ARC_LENGTH * rate) / 100, 2 * ARC_LENGTH]}
          />
        ) : null}
        <G transform={`rotate(${(180 * threshold) / 100} ${CENTER} ${CENTER})`}>
          <Line {...MARKER} stroke={palette.card} strokeWidth={7} />
          <Line {...MARKER} stroke={palette.muted} strokeWidth={3} />
        </G>
      </Svg>
      <Text variant="display">{formatRate(rate)}</Text>
      <Text variant="secondary" className="text-center" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </View>
  );
}
