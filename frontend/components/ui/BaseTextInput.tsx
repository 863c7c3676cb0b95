import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, use, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColorScheme } from '@/hooks/useTheme';

import { MAX_FONT_SCALE } from './Text';

export const IsInSheetContext = createContext(false);

/**
 * A sheet's portal delivers value one commit after the keystroke. React Native would restore the
 * previous text in between, which moves the cursor and repeats letters on Android.
 * onChangeText must store the text unchanged.
 */
function SheetTextInput({ value, onChangeText, ...props }: TextInputProps): ReactElement {
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === value) setPendingText(null);

  return (
    <BottomSheetTextInput
      {...props}
      value={pendingText ?? value}
      onChangeText={(text) => {
        setPendingText(text);
        onChangeText?.(text);
      }}
    />
  );
}

/** A sheet rises above the keyboard only for its own input component. */
export function BaseTextInput(props: TextInputProps): ReactElement {
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance={useColorScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
