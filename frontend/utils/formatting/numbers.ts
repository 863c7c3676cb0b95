/** Numbers as text in the reader's language. */

import { i18n } from '@/i18n';

export const MISSING_VALUE = '—';

// Constructing a NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, minimumFractionDigits = 0): string {
  const key = `${i18n.language}:${minimumFractionDigits}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(i18n.language, { minimumFractionDigits, maximumFractionDigits: 1 });
  numberFormats.set(key, format);
  // Poppins has no U+202F, the French group separator.
  return format.format(value).replaceAll('\u202f', '\u00a0');
}

export function formatPercentage(value: number, minimumFractionDigits = 0): string {
  const separator = i18n.language === 'fr' ? '\u00a0' : '';
  return `${formatNumber(value, minimumFractionDigits)}${separator}%`;
}

export function formatRate(rate: number | null | undefined): string {
  return typeof rate === 'number' ? formatPercentage(rate, 1) : MISSING_VALUE;
}

export function formatGap(gap: number | null | undefined): string {
  if (typeof gap !== 'number') return MISSING_VALUE;
  if (gap === 0) return formatNumber(0);
  return `${gap > 0 ? '+' : '−'}${formatNumber(Math.abs(gap))}`;
}
