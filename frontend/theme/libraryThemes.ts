import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { vars } from 'nativewind';
import {
  configureFonts,
  DefaultTheme as PaperDefaultTheme,
  type MD3Theme,
} from 'react-native-paper';

import { type ColorScheme, FONT_FAMILIES, PALETTES } from './tokens';

function convertToRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

export function buildColorVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(PALETTES[scheme]);
  return vars(
    Object.fromEntries(
      entries.map(([name, color]) => [`--color-${name}`, convertToRgbChannels(color)]),
    ),
  );
}

/** Paper's Babel plugin does not map MD3DarkTheme, so importing it would bundle every component. */
export function buildPaperTheme(scheme: ColorScheme): MD3Theme {
  const palette = PALETTES[scheme];
  return {
    ...PaperDefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...PaperDefaultTheme.colors,
      primary: palette.accent,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.control,
      surfaceDisabled: palette.control,
      onSurface: palette.foreground,
      onSurfaceVariant: palette.muted,
      onSurfaceDisabled: palette.muted,
      outline: palette.outline,
      error: palette.danger,
      backdrop: 'rgba(0, 0, 0, 0.6)',
    },
  };
}

export function buildNavigationTheme(scheme: ColorScheme): Theme {
  const palette = PALETTES[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.page,
      text: palette.foreground,
      border: palette.outline,
      notification: palette.danger,
    },
  };
}
