import { useEffect } from 'react';

import { startLiveUpdates } from '@/services/live/liveUpdates';

import { useOfflineStore } from './useOfflineStore';

export function useLiveUpdates(): void {
  const session = useOfflineStore((store) => store.session);
  useEffect(() => (session ? startLiveUpdates(session) : undefined), [session]);
}
