import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ScreenFooter } from '@/components/ui';
import { useQueuedRollCount } from '@/hooks/rolls/sync/useQueuedRollCount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showErrorToast } from '@/services/errorReporting';
import { deleteSubmission, getQueueUserId } from '@/services/sync/rollQueue';
import { requestUpload } from '@/services/sync/rollUploader';
import { isUnsaved, useRollQueueStore } from '@/stores/rollQueueStore';

function UploadControls(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUploading = useRollQueueStore((state) => state.isUploading);
  if (!isOnline) return <Notice icon="cloud-offline" tone="warning" message={t('sync.offline')} />;
  return (
    <>
      {!isUploading && <Notice icon="sync" tone="warning" message={t('sync.retrying')} />}
      <Button label={t('sync.syncNow')} isBusy={isUploading} onPress={requestUpload} />
    </>
  );
}

export function QueueFooter(): ReactElement | null {
  const { t } = useTranslation();
  const queuedCount = useQueuedRollCount();
  const submissions = useRollQueueStore((state) => state.submissions);
  const finishedSubmissions = submissions.filter((submission) => !isUnsaved(submission));
  if (queuedCount + finishedSubmissions.length === 0) return null;

  function dismissFinishedSubmissions(): void {
    for (const submission of finishedSubmissions) {
      deleteSubmission(getQueueUserId(), submission).catch(showErrorToast);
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
