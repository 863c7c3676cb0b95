import Ionicons from '@expo/vector-icons/Ionicons';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/tokens';

import { TINT_CLASSES, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'foreground', size = 20 }: IconProps): ReactElement {
  return <Ionicons name={name} color={usePalette()[color]} size={size} aria-hidden />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', size = 40 }: IconCircleProps): ReactElement {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', TINT_CLASSES[tone])}
      style={{ width: size, height: size }}
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}
