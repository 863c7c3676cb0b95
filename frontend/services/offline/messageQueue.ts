/** Every message is stored before it is sent, and leaves the phone once the server has it. */

import { randomUUID } from 'expo-crypto';

import { ApiError, isRefusal, isServerError } from '@/services/api/errors';
import { createMessage } from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';
import { invalidateAffectedQueries } from '@/services/api/topics';
import { reportError } from '@/services/errorReporting';
import { getRequestOptions, type ServerSession } from '@/stores/sessionStore';
import { isSameAddress, type MessageAddress, type UnsentMessage } from '@/utils/domain/messages';

import {
  commitRecord,
  deleteRecord,
  getOpenSession,
  isSessionOpen,
  offlineStore,
  putRecord,
} from './offlineStore';
import { selectUnsentMessages } from './selectors';

type MessageContent = Pick<UnsentMessage, 'address' | 'conversationId' | 'body' | 'isConfidential'>;

/** Resolves once the message is stored. The id of a refused message queues that one again. */
export async function enqueueMessage(
  { address, conversationId, body, isConfidential }: MessageContent,
  id: string = randomUUID(),
): Promise<void> {
  const lastMessage = selectUnsentMessages(offlineStore.getState()).at(-1);
  const sequenceNumber = (lastMessage?.sequenceNumber ?? 0) + 1;
  const message = { id, sequenceNumber, address, conversationId, body, isConfidential };
  await commitRecord(getOpenSession(), 'unsentMessages', id, message);
}

export async function deleteUnsentMessage({ id }: UnsentMessage): Promise<void> {
  await deleteRecord(getOpenSession(), 'unsentMessages', id);
}

async function sendMessage(session: ServerSession, message: UnsentMessage): Promise<void> {
  const { id, body, conversationId: conversation_id, isConfidential: is_confidential } = message;
  const { pupil_id, parent_member_id, teacher_member_id } = message.address;
  const recipient = conversation_id
    ? { conversation_id }
    : { pupil_id, parent_member_id, teacher_member_id };
  const { data } = await createMessage({
    ...getRequestOptions(session),
    body: { id, body, is_confidential, ...recipient },
  });
  // A captive portal can answer any request with 200.
  if (data.id !== id) throw new ApiError('network');
}

function isActiveQueryInvalidated(operationId: string): boolean {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [{ _id: operationId }], type: 'active' });
  return queries.some(({ state }) => state.isInvalidated);
}

function isOpenConversationStale(sent: UnsentMessage[]): boolean {
  // The id of a conversation that a first message created comes from the recipient list.
  const hasFirstMessage = sent.some(({ conversationId }) => !conversationId);
  if (hasFirstMessage && isActiveQueryInvalidated('listMessageRecipients')) return true;
  return isActiveQueryInvalidated('listMessages');
}

/** Resolves to false, and removes nothing, until an open conversation has the server's copies. */
async function removeSentMessages(session: ServerSession, sent: UnsentMessage[]): Promise<boolean> {
  await invalidateAffectedQueries(
    sent.map(({ address, conversationId }) => ({
      // Only a first message changes more than the lists: it creates the conversation.
      topic: conversationId ? 'deliveries' : 'messages',
      school_id: address.school_id,
    })),
  );
  if (!isSessionOpen(session) || isOpenConversationStale(sent)) return false;
  for (const { id } of sent) await deleteRecord(session, 'unsentMessages', id).catch(reportError);
  return true;
}

/** Uploads in order. Resolves to whether it left nothing to retry. */
export async function uploadMessages(session: ServerSession): Promise<boolean> {
  const sentMessages: UnsentMessage[] = [];
  const failedAddresses: MessageAddress[] = [];
  for (const message of selectUnsentMessages(offlineStore.getState())) {
    const isDelayed = failedAddresses.some((address) => isSameAddress(address, message.address));
    if (message.refusal || isDelayed || !isSessionOpen(session)) continue;
    try {
      await sendMessage(session, message);
      sentMessages.push(message);
    } catch (error) {
      if (isRefusal(error)) {
        const record = { ...message, refusal: { code: error.code, details: error.details } };
        await putRecord(session, 'unsentMessages', message.id, record).catch(reportError);
        continue;
      }
      reportError(error);
      failedAddresses.push(message.address);
      // A server error can be specific to one message, so it delays only that conversation.
      if (!isServerError(error)) break;
    }
  }
  if (sentMessages.length > 0 && !(await removeSentMessages(session, sentMessages))) return false;
  return failedAddresses.length === 0;
}
