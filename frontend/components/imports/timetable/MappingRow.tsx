import type { ReactElement } from 'react';

import { Icon, Text, Touchable } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';

interface MappingRowProps {
  /** As the file has it. */
  text: string;
  value: string | undefined;
  /** Shown while there is no value. */
  prompt: string;
  onPress: () => void;
}

export function MappingRow({ text, value, prompt, onPress }: MappingRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${text}: ${value ?? prompt}`}
      className="min-h-12 flex-row items-center gap-2 py-2.5"
      onPress={onPress}
    >
      <Text variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="w-2/5">
        {text}
      </Text>
      <Text weight="semibold" color={value ? 'foreground' : 'danger'} className="flex-1">
        {value ?? prompt}
      </Text>
      <Icon name="chevron-down" color="muted" size={18} />
    </Touchable>
  );
}
