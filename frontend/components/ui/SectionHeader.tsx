import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-9 flex-row items-center justify-between gap-3">
      <Text variant="section" role="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable className="min-h-12 min-w-12 items-center justify-center" onPress={onPress}>
      <Text weight="semibold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}
