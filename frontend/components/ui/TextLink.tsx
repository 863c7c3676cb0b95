import type { ReactElement } from 'react';

import { COMPACT_FONT_SCALE } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable className="min-h-12 min-w-12 items-center justify-center py-2.5" onPress={onPress}>
      <Text weight="semibold" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}
