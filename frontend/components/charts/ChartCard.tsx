import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

interface ChartCardProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function ChartCard({ title, subtitle, children }: ChartCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {children}
    </Card>
  );
}
