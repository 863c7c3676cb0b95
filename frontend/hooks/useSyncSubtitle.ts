import { useTranslation } from 'react-i18next';

import { formatSyncTime } from '@/utils/formatDates';
import { joinDetails } from '@/utils/formatRolls';

import { useIsServerUnreachable } from './useIsOnline';

/** Appends the time of a query's data to prefix, unless the offline badge already shows it. */
export function useSyncSubtitle(
  { dataUpdatedAt, error }: { dataUpdatedAt: number; error: unknown },
  prefix?: string,
): string {
  const { t } = useTranslation();
  const showsTime = !useIsServerUnreachable(error) && dataUpdatedAt > 0;
  return joinDetails(
    prefix,
    showsTime && t('common.lastSync', { time: formatSyncTime(dataUpdatedAt) }),
  );
}
