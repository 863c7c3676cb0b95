import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { TapGuard } from '@/components/ui/TapGuard';
import { ToastHost } from '@/components/ui/ToastHost';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useColorScheme } from '@/hooks/useTheme';
import { queryClient } from '@/services/api/queryClient';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { buildColorVariables, buildNavigationTheme, buildPaperTheme } from '@/theme/libraryThemes';
import { PALETTES } from '@/theme/tokens';

import { navigationRef } from './navigation/stack';
import { useDeepLinks } from './navigation/useDeepLinks';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const theme = usePreferencesStore((state) => state.theme);
  const scheme = useColorScheme();
  const colorVariables = useMemo(() => buildColorVariables(scheme), [scheme]);
  const paperTheme = useMemo(() => buildPaperTheme(scheme), [scheme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(scheme), [scheme]);

  // Unlike SessionEffects, these also run while nobody is signed in.
  useDeepLinks();
  usePushRegistration();

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);
  useEffect(() => {
    // Themes what the system draws for the app, such as the date picker and the share sheet.
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  // The colour variables are above PaperProvider, so that its portals inherit them.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <View className="flex-1" style={colorVariables}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              <PaperProvider theme={paperTheme}>
                <NavigationContainer ref={navigationRef} theme={navigationTheme}>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                </NavigationContainer>
                <ConfirmationHost />
                <ToastHost />
              </PaperProvider>
              <TapGuard />
            </View>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
