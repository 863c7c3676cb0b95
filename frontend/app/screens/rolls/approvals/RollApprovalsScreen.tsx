import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalCard } from '@/components/rolls/approvals/ApprovalCard';
import {
  Button,
  CompletedState,
  QueryList,
  ScreenFooter,
  SkeletonCards,
  StackScreen,
} from '@/components/ui';
import { useSubmissionDecision, useSubmissions } from '@/hooks/rolls/approvals/useSubmissions';
import { requestConfirmation } from '@/stores/confirmationStore';

export function RollApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSubmissions({ outcome: 'pending_approval' });
  const decision = useSubmissionDecision();
  const submissionIds = query.data?.map(({ id }) => id) ?? [];
  const rollCount = submissionIds.length;

  async function rejectSubmission(submissionId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('approvals.rejectTitle'),
      message: t('approvals.rejectMessage'),
      confirmLabel: t('approvals.reject'),
      isDestructive: true,
    });
    if (isConfirmed) decision.mutate({ submissionIds: [submissionId], outcome: 'rejected' });
  }

  async function approveAllSubmissions(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('approvals.approveAllTitle', { rollCount }),
      message: t('approvals.approveAllMessage'),
      confirmLabel: t('approvals.approve'),
    });
    if (isConfirmed) decision.mutate({ submissionIds, outcome: 'applied' });
  }

  return (
    <StackScreen title={t('approvals.title')}>
      <QueryList
        query={query}
        skeleton={<SkeletonCards />}
        data={query.data}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <CompletedState
            icon="checkmark-done"
            title={t('approvals.emptyTitle')}
            message={t('approvals.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <ApprovalCard
            submission={item}
            isDisabled={decision.isPending}
            onApprove={() => decision.mutate({ submissionIds: [item.id], outcome: 'applied' })}
            onReject={() => rejectSubmission(item.id)}
          />
        )}
      />
      {rollCount > 1 && (
        <ScreenFooter>
          <Button
            icon="checkmark-done"
            label={t('approvals.approveAll', { rollCount })}
            isBusy={decision.isPending}
            onPress={approveAllSubmissions}
          />
        </ScreenFooter>
      )}
    </StackScreen>
  );
}
