import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text, type Tone } from '@/components/ui';

interface ReasonLineProps {
  icon: IconName;
  tone: Tone;
  text: string;
}

export function ReasonLine({ icon, tone, text }: ReasonLineProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} color={tone} size={18} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
