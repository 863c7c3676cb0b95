import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle, type IconName, Text } from '@/components/ui';

interface SignInIntroductionProps {
  icon: IconName;
  message: string;
}

export function SignInIntroduction({ icon, message }: SignInIntroductionProps): ReactElement {
  return (
    <View className="items-center gap-3 py-2">
      <IconCircle name={icon} size={64} />
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
