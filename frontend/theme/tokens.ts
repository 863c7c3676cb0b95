/** The design tokens. Tailwind, Paper, React Navigation and the charts all read this file. */

const DARK_PALETTE = {
  page: '#181727',
  card: '#1E1D33',
  control: '#262748',
  outline: '#2F3054',
  foreground: '#FFFFFF',
  muted: '#B0B0C0',
  primary: '#5D3EDA',
  'on-primary': '#FFFFFF',
  accent: '#AE9DFF',
  success: '#2EC4B6',
  danger: '#F46D75',
  warning: '#F3C44B',
  info: '#4F9DDE',
  // Tints are opaque, so that a tone's text keeps its contrast on every surface.
  'muted-tint': '#35354A',
  'accent-tint': '#353154',
  'success-tint': '#1D3A46',
  'danger-tint': '#41273A',
  'warning-tint': '#433932',
  'info-tint': '#1F2F4C',
  girls: '#AE9DFF',
  boys: '#3C86C4',
};

export type ColorName = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'dark' | 'light';

const LIGHT_PALETTE: Palette = {
  page: '#F7F6FC',
  card: '#FFFFFF',
  control: '#E9E7F7',
  outline: '#DEDCEE',
  foreground: '#181727',
  muted: '#5C5B73',
  primary: '#5D3EDA',
  'on-primary': '#FFFFFF',
  accent: '#5D3EDA',
  success: '#08726A',
  danger: '#B92E3C',
  warning: '#875C00',
  info: '#1F66A8',
  'muted-tint': '#E9E9EF',
  'accent-tint': '#E8E3FA',
  'success-tint': '#D9EEEB',
  'danger-tint': '#F9E2E5',
  'warning-tint': '#F8ECCF',
  'info-tint': '#DEEAF7',
  girls: '#3F2E91',
  boys: '#3C86C4',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

/** The font files' names, under which Android finds the embedded fonts without loading them. */
export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const RADII = { card: 32, row: 22, button: 16, input: 14 };
export const GUTTER = 20;
/** Up to this window width, labels in five or six columns need a smaller font. */
export const SMALL_PHONE_WIDTH = 340;
/** The largest font scale of text in a bar or a fixed column. */
export const COMPACT_FONT_SCALE = 1.15;
