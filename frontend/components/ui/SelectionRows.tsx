import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { usePalette } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const SELECTION_ICONS = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
} as const;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { accent, muted, outline, primary } = usePalette();
  return (
    <View className="flex-row items-center gap-3">
      {/* The label extends the touch target. A screen reader operates the switch itself. */}
      <Pressable
        accessible={false}
        className="flex-1 active:opacity-60"
        onPress={() => onChange(!value)}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        color={accent}
        thumbColor={value ? accent : muted}
        trackColor={{ false: outline, true: `${primary}80` }}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}

interface CheckRowProps extends SwitchRowProps {
  role?: keyof typeof SELECTION_ICONS;
}

export function CheckRow({
  value,
  onChange,
  role = 'checkbox',
  ...rowProps
}: CheckRowProps): ReactElement {
  const { selected, unselected } = SELECTION_ICONS[role];
  return (
    <Touchable role={role} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <Icon name={value ? selected : unselected} color={value ? 'accent' : 'muted'} size={24} />
        }
      />
    </Touchable>
  );
}
