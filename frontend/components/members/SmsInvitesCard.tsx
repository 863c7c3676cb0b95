import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, TextLink } from '@/components/ui';
import { useInviteFlow } from '@/hooks/members/useInviteFlow';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import {
  createInviteBatch,
  type InviteBatchCreate,
  type InviteBatchPreview,
} from '@/services/api/generated';

import { InviteFlowSheets } from './InviteFlowSheets';
import { InviteMethodCard } from './InviteMethodCard';
import { SmsSetupButton } from './SmsSetupButton';

interface SmsInvitesCardProps {
  scope: InviteBatchCreate;
  preview: InviteBatchPreview;
}

export function SmsInvitesCard({ scope, preview }: SmsInvitesCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteFlow = useInviteFlow();
  const { school_id, class_id } = scope;
  const { sms_recipient_count: count, recent_sms_count } = preview;
  const unreachableCount = preview.recipient_count - count - recent_sms_count;
  const cost = {
    needed: preview.sms_segment_count,
    remaining: preview.remaining_sms_segment_count,
  };
  const isOverLimit = cost.needed > cost.remaining;
  const sendMutation = useConfirmedMutation(['members'], {
    getConfirmation: () => ({
      title: t('members.batch.sms.confirmTitle', { count }),
      message: t('members.batch.sms.cost', cost),
      confirmLabel: t('members.batch.sms.confirm'),
    }),
    mutationFn: () => createInviteBatch({ body: { ...scope, send_sms: true } }),
    successMessage: t('members.batch.sms.queued'),
    isInPlace: true,
  });

  return (
    <InviteMethodCard
      icon="chatbubble"
      title={t('members.batch.sms.title')}
      description={t('members.batch.sms.description')}
    >
      {recent_sms_count > 0 && (
        <Notice
          icon="checkmark-circle"
          tone="success"
          message={t('members.batch.sms.recent', { count: recent_sms_count })}
        />
      )}
      {unreachableCount > 0 && (
        <Notice
          icon="call"
          tone="warning"
          message={t('members.batch.sms.unreachable', { count: unreachableCount })}
        />
      )}
      {!class_id && unreachableCount > 0 && (
        <>
          <Button
            isCompact
            variant="secondary"
            icon="cloud-upload-outline"
            label={t('members.batch.sms.importPhones')}
            onPress={() => navigation.navigate('ImportStaff')}
          />
          <TextLink
            label={t('members.batch.sms.shareCodes')}
            onPress={() => inviteFlow.selectRecipient('teacher')}
          />
        </>
      )}
      {class_id ? (
        <SmsSetupButton
          scope={{ school_id, class_id }}
          variant="secondary"
          formatLabel={(pupilCount) => t('members.unreachable.setUp', { count: pupilCount })}
        />
      ) : null}
      {isOverLimit && (
        <Notice
          icon="alert-circle"
          tone="danger"
          message={t('members.batch.sms.overLimit', cost)}
        />
      )}
      {count > 0 && !isOverLimit && (
        <Button
          isCompact
          label={t('members.batch.sms.send', { count })}
          isBusy={sendMutation.isPending}
          onPress={sendMutation.confirmAndMutate}
        />
      )}
      <InviteFlowSheets flow={inviteFlow} />
    </InviteMethodCard>
  );
}
