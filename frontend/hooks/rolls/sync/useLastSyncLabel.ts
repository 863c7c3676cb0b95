import { useTranslation } from 'react-i18next';

import { useDownloadState } from '@/hooks/useOfflineStore';
import { formatLastSync } from '@/utils/formatting/dates';

/** When this phone last sent or received rolls. */
export function useLastSyncLabel(): string {
  const { t } = useTranslation();
  const { dataUpdatedAt } = useDownloadState(undefined);
  return dataUpdatedAt > 0 ? formatLastSync(dataUpdatedAt) : t('sync.neverSynced');
}
