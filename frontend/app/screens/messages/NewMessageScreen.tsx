import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ConversationView } from '@/components/messages/conversation/ConversationView';
import { RecipientList } from '@/components/messages/RecipientList';
import { QueryBoundary, SkeletonRows, StackScreen } from '@/components/ui';
import { useConversation } from '@/hooks/messages/useConversation';
import { useMessageRecipients } from '@/hooks/messages/useMessageLists';
import { isSameAddress, type MessageAddress } from '@/utils/domain/messages';
import { formatPupilName } from '@/utils/formatting/messages';

/** Asks for the recipient when the pupil has several, then shows that conversation. */
export function NewMessageScreen({ route }: ScreenProps<'NewMessage'>): ReactElement {
  const { t } = useTranslation();
  const { pupilId } = route.params;
  const query = useMessageRecipients(pupilId);
  const [address, setAddress] = useState<MessageAddress>();
  const [firstRecipient, ...otherRecipients] = query.data ?? [];
  if (!address && firstRecipient && otherRecipients.length === 0) setAddress(firstRecipient);

  const recipient = address && query.data?.find((item) => isSameAddress(item, address));
  const conversation = useConversation(recipient?.conversation_id ?? null);
  if (recipient) {
    return <ConversationView canWrite conversation={conversation} parties={recipient} />;
  }
  return (
    <StackScreen
      title={t('messages.compose')}
      subtitle={firstRecipient && formatPupilName(firstRecipient)}
    >
      <QueryBoundary query={query} skeleton={<SkeletonRows isOutlined rowCount={2} />}>
        {(recipients) => (
          <RecipientList pupilId={pupilId} recipients={recipients} onSelect={setAddress} />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
