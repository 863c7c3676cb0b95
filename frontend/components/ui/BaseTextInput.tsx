import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColorScheme } from '@/hooks/useTheme';

import { MAX_FONT_SCALE } from './Text';

export const IsInSheetContext = createContext(false);

/** A sheet rises above the keyboard only for its own input component. */
export function BaseTextInput(props: TextInputProps): ReactElement {
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      {...props}
      keyboardAppearance={useColorScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}
