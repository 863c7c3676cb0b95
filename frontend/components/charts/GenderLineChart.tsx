import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';

import { Legend, Text } from '@/components/ui';
import { usePalette } from '@/hooks/useTheme';
import type { GenderRates, GenderTotals } from '@/services/api/generated';
import { formatPercentage } from '@/utils/formatting/numbers';
import { formatGenderRates } from '@/utils/formatting/reports';

const CHART_HEIGHT = 156;
const AXIS_STEP = 10;
// Half a caption's line height, which centres each axis label on its grid line.
const PLOT_PADDING = { top: 8.5, bottom: 8.5 };

interface GenderChartPoint {
  /** Under the horizontal axis. */
  label: string;
  /** For screen readers. */
  description: string;
  rates: GenderRates;
}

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

/**
 * One equal column for each point, on an axis that starts near the lowest rate. A point without a
 * rate interrupts its line. Labels are React Native text because Skia text has no font fallback.
 */
export function GenderLineChart({
  points,
  pupilCounts,
  labelInterval = 1,
}: GenderLineChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const minRate = calculateMinRate(points);
  const tickValues = [100, (100 + minRate) / 2, minRate];
  const descriptions = points.map(({ description, rates }) =>
    t('analysis.girlsAndBoys', {
      label: description,
      ...formatGenderRates({ ...rates, ...pupilCounts }),
    }),
  );

  return (
    <View className="gap-2">
      <View accessible role="img" aria-label={descriptions.join('. ')} className="flex-row gap-2">
        <View className="items-end justify-between" style={{ height: CHART_HEIGHT }}>
          {tickValues.map((value) => (
            <Text key={value} variant="caption" allowFontScaling={false}>
              {formatPercentage(value)}
            </Text>
          ))}
        </View>
        <View className="flex-1">
          <View style={{ height: CHART_HEIGHT, pointerEvents: 'none' }}>
            <CartesianChart
              data={points.map(({ rates }, index) => ({ ...rates, index }))}
              xKey="index"
              yKeys={['girls_rate', 'boys_rate']}
              domain={{ x: [-0.5, points.length - 0.5], y: [minRate, 100] }}
              padding={PLOT_PADDING}
              yAxis={[{ tickValues, lineColor: palette.outline, lineWidth: 1, labelOffset: 0 }]}
              // Unlike children, renderOutside does not clip a marker at 100%.
              renderOutside={({ points: { girls_rate, boys_rate } }) => (
                <>
                  <Line points={boys_rate} color={palette.boys} strokeWidth={2.5} />
                  <Scatter points={boys_rate} color={palette.boys} shape="square" radius={3.5} />
                  <Line points={girls_rate} color={palette.girls} strokeWidth={2.5} />
                  <Scatter points={girls_rate} color={palette.girls} radius={4} />
                </>
              )}
            >
              {() => null}
            </CartesianChart>
          </View>
          <View className="flex-row">
            {points.map(({ label }, index) => (
              <View key={index} className="flex-1 items-center">
                {index % labelInterval === 0 && (
                  <Text variant="caption" allowFontScaling={false} className="w-16 text-center">
                    {label}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </View>
      </View>
      <Legend
        items={[
          { label: t('common.genderPlural.F'), color: 'girls' },
          { label: t('common.genderPlural.M'), color: 'boys' },
        ]}
      />
    </View>
  );
}
