import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/useTheme';
import { dismissToast, useToastStore } from '@/stores/toastStore';
import { GUTTER, RADII } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  success: { icon: 'checkmark-circle', color: 'success', durationMs: 3000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
} as const;

/** At the top, a toast covers no field, footer or sheet, and the keyboard cannot cover it. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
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
          wrapperStyle={{ top: insets.top }}
          style={{
            minHeight: 64,
            alignItems: 'center',
            marginHorizontal: GUTTER / 2,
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
