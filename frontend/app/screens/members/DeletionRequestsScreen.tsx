import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionRequestCard } from '@/components/members/DeletionRequestCard';
import { EraseMemberSheet } from '@/components/members/EraseMemberSheet';
import {
  CompletedState,
  QueryBoundary,
  ScreenList,
  SkeletonCards,
  StackScreen,
} from '@/components/ui';
import { usePendingDeletionRequestPages } from '@/hooks/members/useMemberLists';
import type { DeletionRequest } from '@/services/api/generated';
import { listPageItems } from '@/services/api/pagination';

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingDeletionRequestPages();
  const [selectedRequest, setSelectedRequest] = useState<DeletionRequest>();

  return (
    <StackScreen title={t('members.deletion.title')}>
      <QueryBoundary query={query} skeleton={<SkeletonCards cardCount={2} />}>
        {({ pages }) => (
          <ScreenList
            data={listPageItems(pages)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <DeletionRequestCard
                request={item}

                onFinish={() => setSelectedRequest(item)}
              />
            )}
            pagination={query}
            ListEmptyComponent={
              <CompletedState
                icon="shield-checkmark"
                title={t('members.deletion.emptyTitle')}
                message={t('members.deletion.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
      {selectedRequest && (
        <EraseMemberSheet request={selectedRequest} onClose={() => setSelectedRequest(undefined)} />
      )}
    </StackScreen>
  );
}
