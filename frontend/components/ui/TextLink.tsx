import type { ReactElement } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable className="min-h-12 min-w-12 items-center justify-center" onPress={onPress}>
      <Text weight="semibold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}
