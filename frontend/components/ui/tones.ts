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
  muted: 'bg-muted/10',
  accent: 'bg-accent/10',
  success: 'bg-success/10',
  danger: 'bg-danger/10',
  warning: 'bg-warning/10',
  info: 'bg-info/10',
};

export const FILL_CLASSES: Record<Tone, string> = {
  muted: 'bg-muted',
  accent: 'bg-accent',
  success: 'bg-success',
  danger: 'bg-danger',
  warning: 'bg-warning',
  info: 'bg-info',
};
