import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getInitials } from '@/utils/formatting/names';

import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string | null | undefined;
  /** Shown when there is no name. */
  icon?: IconName;
  size?: number;
}

/** Decorative, so a narrow layout omits it and leaves its room to the name. */
export function Avatar({ name, icon = 'person', size = 40 }: AvatarProps): ReactElement | null {
  if (useIsNarrowLayout()) return null;
  if (!name) return <IconCircle name={icon} size={size} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-control"
      style={{ width: size, height: size }}
    >
      <Text
        variant={size > 44 ? 'section' : 'secondary'}
        weight="semibold"
        color="accent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
