import { useTranslation } from 'react-i18next';

import { formatLastSync } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

import { useIsServerUnreachable } from './useIsOnline';

/** Appends the time of a query's data to prefix, unless the offline badge already shows it. */
export function useSyncSubtitle(
  { dataUpdatedAt, error }: { dataUpdatedAt: number; error: unknown },
  prefix?: string,
): string {
  // Renders the screen again when the language changes.
  useTranslation();
  const showsTime = !useIsServerUnreachable(error) && dataUpdatedAt > 0;
  return joinDetails(prefix, showsTime && formatLastSync(dataUpdatedAt));
}
