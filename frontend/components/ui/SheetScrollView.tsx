import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SheetScrollViewProps {
  /** The content height above which the sheet scrolls. */
  maxHeight: number;
  footer: ReactNode;
  children: ReactNode;
}

/** A sheet's content. footer follows content that fits, and is pinned over content that scrolls. */
export function SheetScrollView({
  maxHeight,
  footer,
  children,
}: SheetScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  // Above the keyboard, a pinned footer could cover the focused input.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isPinned = Boolean(footer) && contentHeight > maxHeight && !isKeyboardVisible;

  const footerView = (
    <View
      className="gap-3 px-5 pt-3"
      style={{ paddingBottom: insets.bottom + 16 }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View className="gap-3 px-5" style={{ paddingBottom: isPinned ? footerHeight : 0 }}>
          {children}
        </View>
        {!isPinned && footerView}
      </BottomSheetScrollView>
      {isPinned && (
        <View className="absolute inset-x-0 bottom-0 border-t border-outline bg-card">
          {footerView}
        </View>
      )}
    </>
  );
}
