import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useMembership, useSchool } from '@/hooks/useMembership';
import type { Message } from '@/services/api/generated';
import { openSmsComposer } from '@/services/phoneApps';
import { getLocalDateTime } from '@/utils/domain/dates';
import {
  getMessageStatus,
  isFailureStatus,
  isOutgoingMessage,
  type Parties,
} from '@/utils/domain/messages';
import { joinDetails } from '@/utils/formatting/text';

import { MessageBubble } from './MessageBubble';

/** The parent would accept the SMS, but the server could not send it. */
const SERVER_FAILURE_REASONS: Message['not_sent_reason'][] = [
  'no_notifier',
  'sms_limit_reached',
  'delivery_failed',
];

interface SavedBubbleProps {
  message: Message;
  parties: Parties;
  children?: ReactNode;
}

export function SavedBubble({ message, parties, children }: SavedBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { id: memberId } = useMembership();
  const { timezone } = useSchool(parties.school_id);
  const { body, source, not_sent_reason: reason } = message;
  const { parent_phone: phone } = parties;
  const status = isOutgoingMessage(message, parties)
    ? getMessageStatus(message, parties)
    : undefined;
  // Several people write for the office.
  const showsAuthor =
    source === 'staff' && !parties.teacher_member_id && message.author_member_id !== memberId;

  return (
    <MessageBubble
      body={body}
      caption={joinDetails(
        source === 'automatic' && t('messages.automatic'),
        showsAuthor && message.author_name,
        getLocalDateTime(message.created_at, timezone).time,
      )}
      status={status}
      failureReason={
        status === 'not_sent' && reason ? t(`alerts.timeline.notSentReason.${reason}`) : undefined
      }
    >
      {phone && isFailureStatus(status) && SERVER_FAILURE_REASONS.includes(reason) ? (
        <Chip
          role="button"
          leadingIcon="phone-portrait"
          label={t('messages.sendFromPhone')}
          onPress={() => openSmsComposer(phone, body)}
        />
      ) : null}
      {children}
    </MessageBubble>
  );
}
