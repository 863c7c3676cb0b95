import { useColorScheme as useSystemColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { type ColorScheme, type Palette, PALETTES } from '@/theme/tokens';

export function useColorScheme(): ColorScheme {
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  return usePreferencesStore(({ theme }) => (theme === 'system' ? systemScheme : theme));
}

/** For props that take a colour value. Layout and text use the Tailwind classes. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme()];
}
