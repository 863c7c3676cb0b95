import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarGroup } from 'victory-native';

import { Text } from '@/components/ui';
import { usePalette } from '@/hooks/useTheme';

import { GenderChartFrame, type GenderChartPoint } from './GenderChartFrame';

const BAR_CORNERS = { topLeft: 5, topRight: 5 };

/** Readable with up to five points. Its bars start at 0, so their heights are comparable. */
export function GenderBarChart({ points }: { points: GenderChartPoint[] }): ReactElement {
  const palette = usePalette();
  // A pair of bars takes 64% of its column, and at most a quarter of the chart.
  const pairWidthRatio = Math.min(0.64, points.length / 4);

  return (
    <GenderChartFrame
      points={points}
      minRate={0}
      horizontalAxis={points.map(({ label, isFlagged }, index) => (
        <View key={index} className="flex-1 items-center px-px">
          <Text
            variant="caption"
            color={isFlagged ? 'danger' : 'muted'}
            weight={isFlagged ? 'semibold' : 'regular'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    >
      {(chart) => (
        <BarGroup
          chartBounds={chart.chartBounds}
          betweenGroupPadding={1 - pairWidthRatio}
          withinGroupPadding={0.08}
          roundedCorners={BAR_CORNERS}
        >
          <BarGroup.Bar points={chart.points.girls_rate} color={palette.girls} />
          <BarGroup.Bar points={chart.points.boys_rate} color={palette.boys} />
        </BarGroup>
      )}
    </GenderChartFrame>
  );
}
