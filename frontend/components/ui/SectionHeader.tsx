import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="min-h-9 flex-row items-center justify-between gap-3">
      <Text variant="section" role="heading" className="shrink">
        {title}
      </Text>
      {trailing ? (
        <View className={isNarrow ? 'max-w-[48%]' : 'max-w-[75%]'}>{trailing}</View>
      ) : null}
    </View>
  );
}
