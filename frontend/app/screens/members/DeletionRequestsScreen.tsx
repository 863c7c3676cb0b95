import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionRequestCard } from '@/components/members/DeletionRequestCard';
import {
  CompletedState,
  QueryBoundary,
  ScreenList,
  SkeletonCards,
  StackScreen,
} from '@/components/ui';
import { usePendingDeletionRequestPages } from '@/hooks/members/useMemberLists';
import { useApiMutation } from '@/hooks/useApiMutation';
import { type DeletionRequest, finishDeletionRequestMutation } from '@/services/api/generated';
import { listPageItems } from '@/services/api/pagination';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';
import { formatMemberName } from '@/utils/formatting/members';

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingDeletionRequestPages();
  const eraseMemberMutation = useApiMutation(['members', 'pupils'], {
    ...finishDeletionRequestMutation(),
    onSuccess: () => showToast(t('members.deletion.finished')),
  });

  async function finishRequest(request: DeletionRequest): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.deletion.finishTitle'),
      message: t('members.deletion.finishMessage', { name: formatMemberName(request) }),
      confirmLabel: t('members.deletion.finish'),
      isDestructive: true,
    });
    if (isConfirmed)
      eraseMemberMutation.mutate({ path: { request_id: request.id }, body: { state: 'done' } });
  }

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
                isFinishing={
                  eraseMemberMutation.isPending &&
                  eraseMemberMutation.variables.path.request_id === item.id
                }
                onFinish={() => finishRequest(item)}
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
    </StackScreen>
  );
}
