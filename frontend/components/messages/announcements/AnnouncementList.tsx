import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryBoundary, ScreenList, SkeletonRows } from '@/components/ui';
import { useAnnouncements, useMessageScope } from '@/hooks/messages/useMessageLists';
import { listPageItems } from '@/services/api/pagination';

import { AnnouncementRow } from './AnnouncementRow';

export function AnnouncementList(): ReactElement {
  const { t } = useTranslation();
  const { side } = useMessageScope();
  const query = useAnnouncements();
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows isOutlined rowCount={4} />}>
      {({ pages }) => (
        <ScreenList
          data={listPageItems(pages)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <AnnouncementRow announcement={item} />}
          pagination={query}
          ListEmptyComponent={
            <EmptyState
              icon="megaphone"
              title={t('announcements.empty.title')}
              message={t(`announcements.empty.${side}`)}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
