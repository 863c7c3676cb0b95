import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Line, Scatter } from 'victory-native';

import { Text } from '@/components/ui';
import { usePalette } from '@/hooks/useTheme';
import type { GenderTotals } from '@/services/api/generated';

import { GenderChartFrame, type GenderChartPoint } from './GenderChartFrame';

const AXIS_STEP = 10;

function calculateMinRate(points: GenderChartPoint[]): number {
  const values = points.flatMap(({ rates }) => [rates.girls_rate ?? 100, rates.boys_rate ?? 100]);
  return Math.floor(Math.min(100 - AXIS_STEP, ...values) / AXIS_STEP) * AXIS_STEP;
}

interface GenderLineChartProps {
  points: GenderChartPoint[];
  pupilCounts: GenderTotals;
  /** The number of points from one axis label to the next. */
  labelInterval?: number;
}

/** The axis starts near the lowest rate. A point without a rate interrupts its line. */
export function GenderLineChart({
  points,
  pupilCounts,
  labelInterval = 1,
}: GenderLineChartProps): ReactElement {
  const palette = usePalette();

  return (
    <GenderChartFrame
      points={points}
      pupilCounts={pupilCounts}
      minRate={calculateMinRate(points)}
      horizontalAxis={points.map(({ label }, index) => (
        <View key={index} className="flex-1 items-center">
          {index % labelInterval === 0 && (
            <Text variant="caption" allowFontScaling={false} className="w-16 text-center">
              {label}
            </Text>
          )}
        </View>
      ))}
    >
      {({ points: { girls_rate, boys_rate } }) => (
        <>
          <Line points={boys_rate} color={palette.boys} strokeWidth={2.5} />
          <Scatter points={boys_rate} color={palette.boys} shape="square" radius={3.5} />
          <Line points={girls_rate} color={palette.girls} strokeWidth={2.5} />
          <Scatter points={girls_rate} color={palette.girls} radius={4} />
        </>
      )}
    </GenderChartFrame>
  );
}
