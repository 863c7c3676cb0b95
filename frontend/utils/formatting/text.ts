import { i18n } from '@/i18n';

const MAX_LISTED_NAME_COUNT = 3;

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** French day and month names are lowercase except at the start of a line. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "6e A, 6e B and 22 more" */
export function formatShortList(names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(', ');
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  const count = names.length - listedNames.length;
  return i18n.t('common.shortList', { names: listedNames.join(', '), count });
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
