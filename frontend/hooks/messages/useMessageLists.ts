import type { UseQueryResult } from '@tanstack/react-query';

import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type AnnouncementPage,
  type ConversationPage,
  type ConversationSide,
  listAnnouncementsInfiniteOptions,
  listConversationsInfiniteOptions,
  listMessageRecipientsOptions,
  type MessageRecipient,
} from '@/services/api/generated';
import type { PagedQuery } from '@/services/api/pagination';

const PAGE_SIZE = 20;

/** Selects the active membership's messages. One account can be both a parent and staff. */
export function useMessageScope(): { school_id: string; side: ConversationSide } {
  const { school_id } = useMembership();
  const { can } = usePermissions();
  return { school_id, side: can('viewChildren') ? 'parent' : 'staff' };
}

export function useConversations(): PagedQuery<ConversationPage> {
  return useScreenInfiniteQuery(
    listConversationsInfiniteOptions({ query: { ...useMessageScope(), limit: PAGE_SIZE } }),
  );
}

export function useAnnouncements(limit = PAGE_SIZE): PagedQuery<AnnouncementPage> {
  return useScreenInfiniteQuery(
    listAnnouncementsInfiniteOptions({ query: { ...useMessageScope(), limit } }),
  );
}

export function useMessageRecipients(pupilId: string): UseQueryResult<MessageRecipient[]> {
  const { side } = useMessageScope();
  return useScreenQuery({
    ...listMessageRecipientsOptions({ path: { pupil_id: pupilId } }),
    select: ({ items }) => items.filter((recipient) => recipient.side === side),
  });
}
