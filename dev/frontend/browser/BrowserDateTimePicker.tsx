import { Button, Sheet } from '@/components/ui';
import { useColorScheme } from '@/hooks/useTheme';
import { i18n } from '@/i18n';
import type { DateTimePickerProps } from '@/services/device/types';
import { FONT_FAMILIES, RADII } from '@/theme/tokens';
import { type ReactElement, useState } from 'react';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, initialValue, minimumDate, maximumDate, onSelect, onClose } = props;
  const [input, setInput] = useState({ value: initialValue, isValid: true });
  const colorScheme = useColorScheme();
  return (
    <Sheet title={label} onClose={onClose}>
      <input
        type={mode}
        aria-label={label}
        required
        min={minimumDate}
        max={maximumDate}
        value={input.value}
        onChange={({ target }) => setInput({ value: target.value, isValid: target.validity.valid })}
        style={{
          colorScheme,
          padding: 14,
          borderRadius: RADII.input,
          color: 'fieldtext',
          fontFamily: FONT_FAMILIES.regular,
        }}
      />
      <Button
        label={i18n.t('common.done')}
        isDisabled={!input.isValid}
        onPress={() => {
          onClose();
          onSelect(input.value);
        }}
      />
    </Sheet>
  );
}
