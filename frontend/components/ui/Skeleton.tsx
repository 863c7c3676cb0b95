import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { GUTTER } from '@/theme/tokens';

import { Card } from './Card';
import { MetricRow } from './Metric';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  children: ReactNode;
  /** Omits the gutters, for a skeleton inside padded content. */
  isInline?: boolean;
}

/** Pulses its blocks. Reanimated skips the animation when the user prefers reduced motion. */
export function Skeleton({ children, isInline }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: 12, paddingHorizontal: isInline ? 0 : GUTTER }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-control', className)} />;
}

interface SkeletonRowsProps {
  rowCount?: number;
  /** Matches an outlined ListRow. */
  isOutlined?: boolean;
}

export function SkeletonRows({ rowCount = 6, isOutlined }: SkeletonRowsProps): ReactElement {
  const className = clsx(
    'flex-row items-center gap-3',
    isOutlined ? 'h-16 rounded-row border border-outline bg-card px-3.5' : 'h-14',
  );
  return (
    <>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className={className}>
          <SkeletonBlock className="size-10 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </>
  );
}

/** Cards with a heading, a line of text and a badge. */
export function SkeletonCards({ cardCount = 4 }: { cardCount?: number }): ReactElement {
  return (
    <>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} shape="row" className="gap-3">
          <SkeletonRows rowCount={1} />
          <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
          <SkeletonBlock className="h-6 w-2/5 rounded-full" />
        </Card>
      ))}
    </>
  );
}

export function SkeletonMetrics({ metricCount = 3 }: { metricCount?: number }): ReactElement {
  return (
    <MetricRow>
      {Array.from({ length: metricCount }, (_, index) => (
        <View key={index} className="flex-1 items-center gap-2 py-1">
          <SkeletonBlock className="h-6 w-12 rounded-full" />
          <SkeletonBlock className="h-3 w-16 rounded-full" />
        </View>
      ))}
    </MetricRow>
  );
}

export function SkeletonFields({ fieldCount }: { fieldCount: number }): ReactElement {
  return (
    <>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} className="gap-2.5 pt-1">
          <SkeletonBlock className="h-3 w-1/4 rounded-full" />
          <SkeletonBlock className="h-[52px] rounded-input" />
        </View>
      ))}
    </>
  );
}
