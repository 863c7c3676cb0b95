import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type ConversationDetail,
  getConversationOptions,
  listMessagesInfiniteOptions,
  markConversationRead,
  type MessagePage,
} from '@/services/api/generated';
import { listPageItems, type PagedQuery } from '@/services/api/pagination';

import { useReadMarker } from './useReadMarker';

const PAGE_SIZE = 30;

export interface ConversationQueries {
  /** Null until the first message creates the conversation. The queries are then disabled. */
  id: string | null;
  detail: UseQueryResult<ConversationDetail>;
  history: PagedQuery<MessagePage>;
}

/** An automatic text is never counted as unread, but staff see whether the parent has read it. */
function needsReadMarker({ unread_count, side, last_message }: ConversationDetail): boolean {
  const isUnreadText = last_message.source === 'automatic' && !last_message.is_read_by_parent;
  return unread_count > 0 || (side === 'parent' && isUnreadText);
}

/** Loads a conversation, and marks the messages that it has loaded as read. */
export function useConversation(id: string | null): ConversationQueries {
  const path = { conversation_id: id ?? '' };
  const enabled = id !== null;
  const detail = useScreenQuery({ ...getConversationOptions({ path }), enabled });
  const history = useScreenInfiniteQuery({
    ...listMessagesInfiniteOptions({ path, query: { limit: PAGE_SIZE } }),
    enabled,
  });

  const [latestMessage] = listPageItems(history.data?.pages);
  const unreadId = detail.data && needsReadMarker(detail.data) ? latestMessage?.id : undefined;
  useReadMarker(unreadId, (message_id) => markConversationRead({ path, body: { message_id } }));
  return { id, detail, history };
}
