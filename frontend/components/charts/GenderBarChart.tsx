import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Legend, Text } from '@/components/ui';
import { usePalette } from '@/hooks/useTheme';
import type { ClassGenderRates } from '@/services/api/generated';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';
import { formatGap, formatPercentage } from '@/utils/formatting/numbers';
import { formatGenderRates } from '@/utils/formatting/reports';

const BAR_HEIGHT = 10;
const BAR_SPACING = 3;
const BAR_RADIUS = 3;
/** Two bars and the space under them. */
const PAIR_HEIGHT = 36;
const TICK_RATES = [0, 100];

function ClassLabel({ rates }: { rates: ClassGenderRates }): ReactElement {
  return (
    <View className="flex-row items-end gap-2 pb-1">
      <Text weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="flex-1">
        {rates.class_name}
      </Text>
      {rates.gender_gap !== null && (
        <Badge
          label={formatGap(rates.gender_gap)}
          tone={rates.is_flagged ? 'danger' : 'muted'}
          icon={rates.is_flagged ? 'flag' : undefined}
        />
      )}
    </View>
  );
}

/**
 * Horizontal bars from 0, under names that wrap. The rows are measured so that one canvas draws
 * every bar: each canvas is a GPU surface.
 */
export function GenderBarChart({ classes }: { classes: ClassGenderRates[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [rowHeights, setRowHeights] = useState<Record<number, number>>({});
  const descriptions = classes.map((rates) =>
    t('analysis.girlsAndBoys', { label: rates.class_name, ...formatGenderRates(rates) }),
  );
  const hasWideGap = classes.some(({ is_flagged }) => is_flagged);

  function sumRowHeights(rowCount: number): number {
    return classes
      .slice(0, rowCount)
      .reduce((sum, _rates, index) => sum + (rowHeights[index] ?? 0), 0);
  }

  function renderBar(y: number, rate: number, color: string): ReactElement {
    const size = { width: (width * rate) / 100, height: BAR_HEIGHT };
    return <RoundedRect x={0} y={y} {...size} r={BAR_RADIUS} color={color} />;
  }

  // A wide gap is drawn from the end of the shorter bar to the end of the longer one.
  function renderPair(rates: ClassGenderRates, rowIndex: number): ReactElement[] {
    const higherRate = Math.max(rates.girls_rate ?? 0, rates.boys_rate ?? 0);
    return (['girls', 'boys'] as const).map((series, index) => {
      const y = sumRowHeights(rowIndex + 1) - PAIR_HEIGHT + index * (BAR_HEIGHT + BAR_SPACING);
      const rate = rates[`${series}_rate`];
      return (
        <Fragment key={`${rowIndex}-${series}`}>
          {renderBar(y, 100, palette.control)}
          {rates.is_flagged && rate !== higherRate && renderBar(y, higherRate, palette.danger)}
          {rate !== null && renderBar(y, rate, palette[series])}
        </Fragment>
      );
    });
  }

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={descriptions.join('. ')}
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      >
        <View className="pointer-events-none absolute inset-0">
          <Canvas style={{ flex: 1 }}>{classes.flatMap(renderPair)}</Canvas>
        </View>
        {classes.map((rates, index) => (
          <View
            key={index}
            style={{ paddingBottom: PAIR_HEIGHT }}
            onLayout={({ nativeEvent: { layout } }) =>
              setRowHeights((heights) => ({ ...heights, [index]: layout.height }))
            }
          >
            <ClassLabel rates={rates} />
          </View>
        ))}
        <View className="-mt-2 flex-row justify-between">
          {TICK_RATES.map((rate) => (
            <Text key={rate} variant="caption" allowFontScaling={false}>
              {formatPercentage(rate)}
            </Text>
          ))}
        </View>
      </View>
      <Legend
        items={[
          { label: t('common.genderPlural.F'), color: 'girls' },
          { label: t('common.genderPlural.M'), color: 'boys' },
          ...(hasWideGap ? [{ label: t('analysis.wideGap'), color: 'danger' } as const] : []),
        ]}
      />
    </View>
  );
}
