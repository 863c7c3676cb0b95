import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';

import { usePalette } from '@/hooks/useTheme';
import { dismissToast, useToastStore } from '@/stores/toastStore';
import { GUTTER, RADII } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

const KINDS = {
  success: { icon: 'checkmark-circle', color: 'success', durationMs: 3000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
} as const;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const palette = usePalette();

  useEffect(() => {
    // Snackbar is a live region, which only Android supports.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;

  const { icon, color, durationMs } = KINDS[toast.kind];
  return (
    <Portal>
      <View pointerEvents="none" className="flex-1">
        <Snackbar
          key={toast.id}
          visible
          role="alert"
          duration={durationMs}
          onDismiss={dismissToast}
          elevation={0}
          pointerEvents="none"
          wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
          style={{
            marginHorizontal: GUTTER,
            borderRadius: RADII.button,
            borderWidth: 1,
            borderColor: palette[color],
            backgroundColor: palette.card,
          }}
        >
          <View className="flex-row items-center gap-3">
            <Icon name={icon} color={color} />
            <Text weight="medium" className="flex-1">
              {toast.message}
            </Text>
          </View>
        </Snackbar>
      </View>
    </Portal>
  );
}
