import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconCircle, type IconName, Text } from '@/components/ui';

interface InviteMethodCardProps {
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
}

export function InviteMethodCard({
  icon,
  title,
  description,
  children,
}: InviteMethodCardProps): ReactElement {
  return (
    <Card shape="row" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} />
        <View className="flex-1">
          <Text variant="row">{title}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
