import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CartesianChart, type CartesianChartRenderArg } from 'victory-native';

import { Legend, Text } from '@/components/ui';
import { usePalette } from '@/hooks/useTheme';
import type { GenderRates, GenderTotals } from '@/services/api/generated';
import { formatGenderRates } from '@/utils/domain/reports';
import { formatPercentage } from '@/utils/formatting/numbers';

const CHART_HEIGHT = 156;
// Half a caption's line height, which centres each axis label on its grid line.
const PLOT_PADDING = { top: 8.5, bottom: 8.5 };

export interface GenderChartPoint {
  /** Under the horizontal axis. */
  label: string;
  /** For screen readers. */
  description: string;
  rates: GenderRates;
}

type ChartDatum = GenderRates & { index: number };

interface GenderChartFrameProps {
  points: GenderChartPoint[];
  pupilCounts: GenderTotals;
  /** The bottom of the vertical axis: a multiple of 10. */
  minRate: number;
  horizontalAxis: ReactNode;
  children: (chart: CartesianChartRenderArg<ChartDatum, 'girls_rate' | 'boys_rate'>) => ReactNode;
}

/**
 * The axes, legend and text alternative of a chart with one equal column for each point.
 * Labels are React Native text because Skia text has no font fallback.
 */
export function GenderChartFrame({
  points,
  pupilCounts,
  minRate,
  horizontalAxis,
  children,
}: GenderChartFrameProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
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
              data={points.map(({ rates }, index): ChartDatum => ({ ...rates, index }))}
              xKey="index"
              yKeys={['girls_rate', 'boys_rate']}
              domain={{ x: [-0.5, points.length - 0.5], y: [minRate, 100] }}
              padding={PLOT_PADDING}
              yAxis={[{ tickValues, lineColor: palette.outline, lineWidth: 1, labelOffset: 0 }]}
              // Unlike children, renderOutside does not clip a marker at 100%.
              renderOutside={children}
            >
              {() => null}
            </CartesianChart>
          </View>
          <View className="flex-row">{horizontalAxis}</View>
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
