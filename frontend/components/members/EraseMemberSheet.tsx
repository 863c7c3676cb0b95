import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type DeletionRequest, finishDeletionRequestMutation } from '@/services/api/generated';
import { formatMemberName } from '@/utils/formatting/members';

import { RelatedMembersSheet } from './RelatedMembersSheet';

interface EraseMemberSheetProps {
  request: DeletionRequest;
  onClose: () => void;
}

export function EraseMemberSheet({ request, onClose }: EraseMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const eraseMemberMutation = useApiMutation(['members', 'pupils'], {
    ...finishDeletionRequestMutation(),
    successMessage: t('members.deletion.finished'),
    onSuccess: onClose,
  });

  return (
    <RelatedMembersSheet
      memberId={request.member_id}
      title={t('members.deletion.finishTitle')}
      message={t('members.deletion.finishMessage', { name: formatMemberName(request) })}
      confirmLabel={t('members.deletion.finish')}
      isCandidate={({ relation }) => relation === 'same_phone'}
      isBusy={eraseMemberMutation.isPending}
      onConfirm={(related_member_ids) =>
        eraseMemberMutation.mutate({
          path: { request_id: request.id },
          body: { state: 'done', related_member_ids },
        })
      }
      onClose={onClose}
    />
  );
}
