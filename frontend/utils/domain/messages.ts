import type { ErrorBody, Message, MessageRecipient } from '@/services/api/generated';

type PartyDetailName = 'staff_reader_names' | 'parent_phone' | 'parent_language';

/** Who a conversation is between. A row of the conversation list lacks the details. */
export type Parties = Omit<MessageRecipient, 'conversation_id' | PartyDetailName> &
  Partial<Pick<MessageRecipient, PartyDetailName>>;

/** Identifies a conversation, also before its first message creates it. */
export type MessageAddress = Pick<
  Parties,
  'school_id' | 'pupil_id' | 'parent_member_id' | 'teacher_member_id'
>;

/** A message that the server does not have yet. */
export interface UnsentMessage {
  id: string;
  sequenceNumber: number;
  address: MessageAddress;
  conversationId: string | null;
  body: string;
  /** The screen named no reader but the office when it was written. */
  isConfidential: boolean;
  /** Set once the server has refused it. Until then it is queued. */
  refusal?: Pick<ErrorBody, 'code' | 'details'>;
}

export function isSameAddress(first: MessageAddress, second: MessageAddress): boolean {
  return (
    first.pupil_id === second.pupil_id &&
    first.parent_member_id === second.parent_member_id &&
    first.teacher_member_id === second.teacher_member_id
  );
}

export function getMessageAddress(parties: Parties): MessageAddress {
  const { school_id, pupil_id, parent_member_id, teacher_member_id } = parties;
  return { school_id, pupil_id, parent_member_id, teacher_member_id };
}

export function isOutgoingMessage({ source }: Message, { side }: Parties): boolean {
  return (source === 'parent') === (side === 'parent');
}

export type MessageStatus = Message['delivery_state'] | 'read' | 'app_only' | 'queued';

/** A parent with an account has the message in the app, whatever became of its push or SMS. */
export function getMessageStatus(message: Message, parties: Parties): MessageStatus {
  const { delivery_state: state } = message;
  if (message.source === 'parent') return state;
  if (message.is_read_by_parent) return 'read';
  return isFailureStatus(state) && parties.parent_has_account ? 'app_only' : state;
}

export function isFailureStatus(status: MessageStatus | undefined): boolean {
  return status === 'failed' || status === 'not_sent';
}

export interface Invitation {
  date: string;
  time: string;
  language: MessageRecipient['parent_language'];
}
