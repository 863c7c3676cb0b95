import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useConfirmationStore } from '@/stores/confirmationStore';
import { useSheetStore } from '@/stores/sheetStore';

interface LayerProps {
  /** Undefined for the layer of the screens, which is below every sheet. */
  sheetId?: string;
  children?: ReactNode;
}

/** Hides its content from screen readers while a sheet or a dialog covers it. */
export function Layer({ sheetId, children }: LayerProps): ReactElement {
  const isTopmost = useSheetStore(({ openSheetIds }) => openSheetIds.at(-1) === sheetId);
  const hasDialog = useConfirmationStore(({ confirmation }) => confirmation !== null);
  const isClosing = useSheetStore(
    ({ openSheetIds }) => sheetId !== undefined && !openSheetIds.includes(sheetId),
  );
  const isCovered = hasDialog || !isTopmost;

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      // On a closing sheet, a tap would repeat its action and a drag would reopen it with no owner.
      pointerEvents={isClosing ? 'box-only' : 'box-none'}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
