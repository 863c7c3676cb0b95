/** Tailwind finds class names by scanning the source, so each is written in full. */

import type { ColorName } from '@/theme/tokens';

export type Tone = 'muted' | 'accent' | 'success' | 'danger' | 'warning' | 'info';

export const TEXT_CLASSES = {
  foreground: 'text-foreground',
  page: 'text-page',
  'on-primary': 'text-on-primary',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  info: 'text-info',
  girls: 'text-girls',
} satisfies Partial<Record<ColorName, string>>;

export type TextColor = keyof typeof TEXT_CLASSES;

export const TINT_CLASSES: Record<Tone, string> = {
  muted: 'bg-muted-tint',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  danger: 'bg-danger-tint',
  warning: 'bg-warning-tint',
  info: 'bg-info-tint',
};
