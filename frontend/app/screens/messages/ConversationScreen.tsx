import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ConversationView } from '@/components/messages/conversation/ConversationView';
import { HISTORY_SKELETON } from '@/components/messages/conversation/MessageHistory';
import { QueryBoundary, StackScreen } from '@/components/ui';
import { useConversation } from '@/hooks/messages/useConversation';
import { useMembership } from '@/hooks/useMembership';
import { hasErrorCode } from '@/services/api/errors';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { id: memberId } = useMembership();
  const conversation = useConversation(route.params.conversationId);
  const { detail } = conversation;
  const parties = detail.data ?? route.params.summary;

  if (!parties || hasErrorCode(detail.error, 'forbidden')) {
    return (
      <StackScreen title={t('messages.title')}>
        <QueryBoundary query={detail} skeleton={HISTORY_SKELETON} />
      </StackScreen>
    );
  }
  const isParticipant =
    parties.side === 'parent' || [null, memberId].includes(parties.teacher_member_id);
  return (
    <ConversationView
      conversation={conversation}
      parties={parties}
      canWrite={detail.data?.can_write ?? isParticipant}
    />
  );
}
