import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionRequestCard } from '@/components/members/DeletionRequestCard';
import { EraseMemberSheet } from '@/components/members/EraseMemberSheet';
import { CompletedState, PagedList, SkeletonCards, StackScreen } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import type { DeletionRequest } from '@/services/api/generated';
import { listDeletionRequestsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { PAGE_SIZE } from '@/services/api/pagination';

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = { school_id: useSchool().id, state: 'pending', limit: PAGE_SIZE } as const;
  const query = useScreenInfiniteQuery(listDeletionRequestsInfiniteOptions({ query: filter }));
  const [selectedRequest, setSelectedRequest] = useState<DeletionRequest>();

  return (
    <StackScreen title={t('members.deletion.title')}>
      <PagedList
        query={query}
        skeleton={<SkeletonCards cardCount={2} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DeletionRequestCard
            request={item}

            onFinish={() => setSelectedRequest(item)}
          />
        )}
        ListEmptyComponent={
          <CompletedState
            icon="shield-checkmark"
            title={t('members.deletion.emptyTitle')}
            message={t('members.deletion.emptyMessage')}
          />
        }
      />
      {selectedRequest && (
        <EraseMemberSheet request={selectedRequest} onClose={() => setSelectedRequest(undefined)} />
      )}
    </StackScreen>
  );
}
