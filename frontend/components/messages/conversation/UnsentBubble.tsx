import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import { translateErrorCode } from '@/services/api/errors';
import { showErrorToast } from '@/services/errorReporting';
import { deleteUnsentMessage, enqueueMessage } from '@/services/offline/messageQueue';
import { requestSync } from '@/services/offline/syncScheduler';
import { buildDeletionConfirmation, requestConfirmation } from '@/stores/confirmationStore';
import type { UnsentMessage } from '@/utils/domain/messages';

import { MessageBubble } from './MessageBubble';

interface UnsentBubbleProps {
  message: UnsentMessage;
  /** Receives the text of a refused message, which is then deleted. */
  onEdit?: (body: string) => void;
}

export function UnsentBubble({ message, onEdit }: UnsentBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { body, refusal } = message;
  if (!refusal) return <MessageBubble body={body} status="queued" />;

  function retryMessage(): void {
    enqueueMessage(message, message.id).then(requestSync, showErrorToast);
  }

  function editMessage(): void {
    onEdit?.(body);
    deleteUnsentMessage(message).catch(showErrorToast);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation(
      buildDeletionConfirmation(
        t('messages.unsent.deleteTitle'),
        t('messages.unsent.deleteMessage'),
      ),
    );
    if (isConfirmed) await deleteUnsentMessage(message).catch(showErrorToast);
  }

  return (
    <MessageBubble body={body} status="not_sent" failureReason={translateErrorCode(refusal)}>
      <View className="max-w-full flex-row flex-wrap justify-end gap-x-2">
        <Chip role="button" label={t('common.delete')} onPress={confirmDeletion} />
        {onEdit && <Chip role="button" label={t('common.edit')} onPress={editMessage} />}
        <Chip role="button" label={t('common.retry')} onPress={retryMessage} />
      </View>
    </MessageBubble>
  );
}
