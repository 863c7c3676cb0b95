import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueEntryCard } from '@/components/rolls/sync/QueueEntryCard';
import { QueueEntrySheet } from '@/components/rolls/sync/QueueEntrySheet';
import { QueueFooter } from '@/components/rolls/sync/QueueFooter';
import { CompletedState, ScreenList, StackScreen } from '@/components/ui';
import { useLastSyncLabel } from '@/hooks/rolls/sync/useLastSyncLabel';
import { type QueueEntry, useQueueEntries } from '@/hooks/rolls/sync/useQueueEntries';
import { getLessonKey } from '@/utils/domain/rolls';

function getEntryKey(entry: QueueEntry): string {
  return entry.state === 'draft' ? getLessonKey(entry) : entry.clientId;
}

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const lastSyncLabel = useLastSyncLabel();
  const entries = useQueueEntries();
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedEntry = entries.find((entry) => getEntryKey(entry) === selectedKey);

  return (
    <StackScreen title={t('sync.title')} subtitle={lastSyncLabel}>
      <ScreenList
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={({ item }) => (
          <QueueEntryCard entry={item} onPress={() => setSelectedKey(getEntryKey(item))} />
        )}
        ListEmptyComponent={
          <CompletedState
            icon="cloud-done"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
      <QueueFooter />
      {selectedEntry && (
        <QueueEntrySheet entry={selectedEntry} onClose={() => setSelectedKey(undefined)} />
      )}
    </StackScreen>
  );
}
