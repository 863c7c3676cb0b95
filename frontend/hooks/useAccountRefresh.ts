import { useQuery } from '@tanstack/react-query';

import { getAccountQueryKey } from '@/services/api/generated';
import { refreshAccount } from '@/services/session';

/** Keeps the stored account current: on start, foreground, reconnection and invalidation. */
export function useAccountRefresh(): void {
  useQuery({ queryKey: getAccountQueryKey(), queryFn: refreshAccount, notifyOnChangeProps: [] });
}
