import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_CLASSES, type TextColor } from './tones';

export const MAX_FONT_SCALE = 1.6;

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'bold', maxScale: 1.1 },
  title: { sizeClass: 'text-title', weight: 'bold', maxScale: 1.2 },
  metric: { sizeClass: 'text-metric', weight: 'bold', maxScale: 1.2 },
  heading: { sizeClass: 'text-heading', weight: 'bold', maxScale: 1.3 },
  section: { sizeClass: 'text-section', weight: 'semibold', maxScale: 1.4 },
  row: { sizeClass: 'text-row', weight: 'semibold', maxScale: MAX_FONT_SCALE },
  body: { sizeClass: 'text-body', weight: 'regular', maxScale: MAX_FONT_SCALE },
  secondary: { sizeClass: 'text-secondary', weight: 'regular', maxScale: MAX_FONT_SCALE },
  caption: { sizeClass: 'text-caption', weight: 'regular', maxScale: MAX_FONT_SCALE },
} as const;

// With a line height, iOS can shrink fitted text to 4 points although it has room.
const FITTED_TEXT_STYLE = { lineHeight: undefined, includeFontPadding: false };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** Defaults to muted for the secondary and caption variants. */
  color?: TextColor;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = variant === 'secondary' || variant === 'caption' ? 'muted' : 'foreground',
  className,
  ...props
}: TextProps): ReactElement {
  const { sizeClass, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      className={clsx(sizeClass, WEIGHT_CLASSES[weight], TEXT_CLASSES[color], className)}
      maxFontSizeMultiplier={maxScale}
      style={props.adjustsFontSizeToFit && FITTED_TEXT_STYLE}
      {...props}
    />
  );
}
