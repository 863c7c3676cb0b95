import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, SkeletonRows } from '@/components/ui';
import { useAnnouncements, useMessageScope } from '@/hooks/messages/useMessageLists';

import { AnnouncementRow } from './AnnouncementRow';

export function AnnouncementList(): ReactElement {
  const { t } = useTranslation();
  const { side } = useMessageScope();
  const query = useAnnouncements();
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonRows isOutlined rowCount={4} />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AnnouncementRow announcement={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="megaphone"
          title={t('announcements.empty.title')}
          message={t(`announcements.empty.${side}`)}
        />
      }
    />
  );
}
