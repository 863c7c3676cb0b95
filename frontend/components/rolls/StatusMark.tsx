import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { AttendanceStatus } from '@/services/api/generated';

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
    markClass: 'bg-danger pl-2.5',
    icon: 'close',
    tone: 'danger',
    color: 'page',
  },
  late: {
    rowClass: 'border-warning bg-warning-tint',
    markClass: 'bg-warning pl-2.5',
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
  return (
    <View className={clsx('flex-row items-center gap-1 rounded-full py-1.5 pr-2.5', markClass)}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="secondary" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}
