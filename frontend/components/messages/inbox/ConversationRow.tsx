import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useMembership } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Conversation } from '@/services/api/generated';
import { getMessageStatus, isFailureStatus, isOutgoingMessage } from '@/utils/domain/messages';
import {
  formatConversationSubject,
  formatCorrespondent,
  formatMessageTime,
} from '@/utils/formatting/messages';
import { joinDetails } from '@/utils/formatting/text';

import { CorrespondentAvatar } from '../CorrespondentAvatar';
import { UnreadBadge } from '../UnreadBadge';

function MessagePreview({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { id: memberId } = useMembership();
  const { last_message: message, unread_count } = conversation;
  const status = getMessageStatus(message, conversation);
  const isOutgoing = isOutgoingMessage(message, conversation);

  function describeMessage(): string {
    const body = message.body.replace(/\s+/g, ' ');
    if (!isOutgoing) return body;
    if (isFailureStatus(status)) return t(`messages.delivery.${status}`);
    if (message.source === 'automatic') {
      const kind = message.kind === 'reminder' ? 'reminder' : 'alertMessage';
      return joinDetails(t(`cases.timeline.${kind}`), t(`messages.delivery.${status}`));
    }
    return message.author_member_id === memberId
      ? t('messages.ownPreview', { body })
      : t('messages.preview', { name: message.author_name ?? t('common.formerMember'), body });
  }

  const color = unread_count > 0 ? 'foreground' : 'muted';
  return (
    <Text
      variant="secondary"
      color={isFailureStatus(status) ? 'danger' : color}
      numberOfLines={isNarrow ? 2 : 1}
    >
      {describeMessage()}
    </Text>
  );
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useNavigation();
  const { id: memberId, school } = useMembership();
  const today = useSchoolToday();
  const { id, side, teacher_member_id, teacher_name, last_message } = conversation;
  const isOtherTeachers = side === 'staff' && teacher_member_id !== memberId;
  return (
    <ListRow
      title={formatCorrespondent(conversation)}
      leading={<CorrespondentAvatar parties={conversation} />}
      trailing={
        <View className="items-end gap-1 self-start pt-0.5">
          <Text variant="caption">
            {formatMessageTime(last_message.created_at, school.timezone, today)}
          </Text>
          <UnreadBadge count={conversation.unread_count} />
        </View>
      }
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: id, summary: conversation })
      }
    >
      <Text variant="caption" numberOfLines={1}>
        {joinDetails(formatConversationSubject(conversation), isOtherTeachers && teacher_name)}
      </Text>
      <MessagePreview conversation={conversation} />
    </ListRow>
  );
}
