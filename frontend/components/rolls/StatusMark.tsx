import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { AttendanceStatus } from '@/services/api/generated';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

export const STATUS_STYLES = {
  present: {
    rowClass: 'border-outline bg-card',
    markClass: 'bg-transparent',
    icon: 'checkmark',
    tone: 'success',
    color: 'success',
  },
  absent: {
    rowClass: 'border-danger bg-danger-tint',
    markClass: 'bg-danger',
    icon: 'close',
    tone: 'danger',
    color: 'page',
  },
  late: {
    rowClass: 'border-warning bg-warning-tint',
    markClass: 'bg-warning',
    icon: 'time',
    tone: 'warning',
    color: 'page',
  },
  unmarked: {
    rowClass: 'border-dashed border-outline',
    markClass: 'bg-transparent',
    icon: 'remove',
    tone: 'muted',
    color: 'muted',
  },
} as const;

interface StatusMarkProps {
  status: AttendanceStatus | undefined;
  label: string;
}

export function StatusMark({ status, label }: StatusMarkProps): ReactElement {
  const { markClass, icon, color } = STATUS_STYLES[status ?? 'unmarked'];
  const isNarrow = useIsNarrowLayout();
  const isFilled = status === 'absent' || status === 'late';
  const shapeClass = isNarrow
    ? 'w-[76px] rounded-input py-1'
    : ['flex-row gap-1 rounded-full py-1.5 pr-2.5', isFilled && 'pl-2.5'];
  return (
    <View className={clsx('items-center', shapeClass, markClass)}>
      <Icon name={icon} color={color} size={16} />
      <Text
        variant={isNarrow ? 'caption' : 'secondary'}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </View>
  );
}
