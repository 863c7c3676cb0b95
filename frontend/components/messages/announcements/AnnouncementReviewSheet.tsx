import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Text } from '@/components/ui';
import type { AnnouncementResult } from '@/services/api/generated';

import { AnnouncementCounts } from './AnnouncementCounts';

function findSendError(preview: AnnouncementResult): 'noRecipient' | 'overLimit' | undefined {
  if (preview.recipient_count === 0) return 'noRecipient';
  const isOverLimit = preview.sms_segment_count > (preview.remaining_sms_segment_count ?? 0);
  return isOverLimit ? 'overLimit' : undefined;
}

interface AnnouncementReviewSheetProps {
  preview: AnnouncementResult;
  isSending: boolean;
  onSend: () => void;
  onClose: () => void;
}

export function AnnouncementReviewSheet({
  preview,
  isSending,
  onSend,
  onClose,
}: AnnouncementReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const error = findSendError(preview);
  const { sms_segment_count, remaining_sms_segment_count: remainingCount } = preview;
  return (
    <Sheet
      title={t('announcements.review.title')}
      footer={
        error ? (
          <Button variant="secondary" label={t('common.keepEditing')} onPress={onClose} />
        ) : (
          <Button
            icon="send"
            label={t('announcements.review.send')}
            isBusy={isSending}
            onPress={onSend}
          />
        )
      }
      onClose={onClose}
    >
      <AnnouncementCounts counts={preview} />
      {sms_segment_count > 0 && remainingCount !== null && (
        <Text variant="secondary" className="text-center">
          {t('announcements.review.remaining', { count: remainingCount })}
        </Text>
      )}
      {error && (
        <Notice icon="close-circle" tone="danger" message={t(`announcements.review.${error}`)} />
      )}
    </Sheet>
  );
}
