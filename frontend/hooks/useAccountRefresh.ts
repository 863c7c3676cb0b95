import { useQuery } from '@tanstack/react-query';

import { getAccountQueryKey } from '@/services/api/generated';
import { refreshAccount } from '@/services/session';

/** Keeps the stored account current: on start, reconnection and invalidation. Returns its timestamp. */
export function useAccountRefresh(): number {
  return useQuery({
    queryKey: getAccountQueryKey(),
    queryFn: refreshAccount,
    // On return to the foreground, the live updates refetch it once the socket connects or fails.
    refetchOnWindowFocus: false,
  }).dataUpdatedAt;
}
