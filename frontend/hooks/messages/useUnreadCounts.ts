import { useAccount, useMembership } from '@/hooks/useMembership';

interface UnreadCounts {
  messageCount: number;
  announcementCount: number;
  totalCount: number;
}

/** The account carries the counts: a request of their own would cost 1.3 kB at each start. */
export function useUnreadCounts(): UnreadCounts {
  const { id } = useMembership();
  const counts = useAccount().unread_counts?.find(({ member_id }) => member_id === id);
  const messageCount = counts?.message_count ?? 0;
  const announcementCount = counts?.announcement_count ?? 0;
  return { messageCount, announcementCount, totalCount: messageCount + announcementCount };
}
