import { enqueueMessage } from '@/services/offline/messageQueue';

import { NOW } from './accounts';

export const ADDRESS = {
  school_id: 'school-1',
  pupil_id: 'pupil-1',
  parent_member_id: 'member-parent',
  teacher_member_id: null,
};

export function buildMessage(overrides = {}) {
  return {
    id: 'message-1',
    conversation_id: 'conversation-1',
    source: 'staff',
    kind: 'message',
    author_member_id: 'member-admin',
    author_name: 'Abdou Sarr',
    body: 'Venez lundi',
    created_at: NOW,
    delivery_state: 'sent',
    channel: 'sms',
    not_sent_reason: null,
    is_read_by_parent: false,
    ...overrides,
  };
}

export function buildConversation(overrides = {}) {
  return {
    ...ADDRESS,
    id: 'conversation-1',
    side: 'staff',
    pupil_first_name: 'Fatou',
    pupil_last_name: 'Diallo',
    class_name: '6e A',
    parent_name: null,
    parent_has_account: false,
    parent_language: 'fr',
    parent_phone: '+221771234567',
    sms_refusal_reason: null,
    teacher_name: null,
    staff_reader_names: [],
    unread_count: 0,
    last_message: buildMessage(),
    can_write: true,
    excusable_dates: null,
    ...overrides,
  };
}

export function echoMessage({ data }) {
  return [201, buildMessage(JSON.parse(data))];
}

export function queueMessage(body, address = ADDRESS) {
  return enqueueMessage({ address, conversationId: null, body, isConfidential: false });
}
