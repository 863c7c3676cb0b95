import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/hooks/useMembership';
import { getRecentRollOptions } from '@/services/sync/offlineQueries';
import { formatLastSync } from '@/utils/formatting/dates';

/** When this phone last sent or received rolls. */
export function useLastSyncLabel(): string {
  const { t } = useTranslation();
  const { school_id } = useMembership();
  const { dataUpdatedAt } = useQuery({ ...getRecentRollOptions(school_id), enabled: false });
  return dataUpdatedAt > 0 ? formatLastSync(dataUpdatedAt) : t('sync.neverSynced');
}
