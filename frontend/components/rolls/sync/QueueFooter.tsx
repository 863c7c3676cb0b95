import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ScreenFooter } from '@/components/ui';
import { useQueuedRollCount } from '@/hooks/rolls/sync/useQueuedRollCount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { showErrorToast } from '@/services/errorReporting';
import { deleteSubmission } from '@/services/offline/rollQueue';
import { selectSubmissions } from '@/services/offline/selectors';
import { requestSync } from '@/services/offline/syncScheduler';
import { isUnsaved } from '@/utils/domain/submissions';

function UploadControls(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUploading = useOfflineStore((state) => state.isUploading);
  const isAheadOfServer = useOfflineStore(selectSubmissions).some(
    (item) => item.state === 'queued' && item.isAheadOfServer,
  );
  if (!isOnline) return <Notice icon="cloud-offline" tone="warning" message={t('sync.offline')} />;
  return (
    <>
      {!isUploading && !isAheadOfServer && (
        <Notice icon="sync" tone="warning" message={t('sync.retrying')} />
      )}
      <Button label={t('sync.syncNow')} isBusy={isUploading} onPress={requestSync} />
    </>
  );
}

export function QueueFooter(): ReactElement | null {
  const { t } = useTranslation();
  const queuedCount = useQueuedRollCount();
  const submissions = useOfflineStore(selectSubmissions);
  const finishedSubmissions = submissions.filter((submission) => !isUnsaved(submission));
  if (queuedCount + finishedSubmissions.length === 0) return null;

  function dismissFinishedSubmissions(): void {
    for (const submission of finishedSubmissions) {
      deleteSubmission(submission).catch(showErrorToast);
    }
  }

  return (
    <ScreenFooter>
      {queuedCount > 0 ? (
        <UploadControls />
      ) : (
        <Button
          variant="secondary"
          label={t('sync.dismissAll')}
          onPress={dismissFinishedSubmissions}
        />
      )}
    </ScreenFooter>
  );
}
