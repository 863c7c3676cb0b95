import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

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
