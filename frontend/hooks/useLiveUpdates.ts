import { useEffect } from 'react';

import { startLiveUpdates } from '@/services/live/liveUpdates';
import { useSessionStore } from '@/stores/sessionStore';

export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.token);
  useEffect(() => (token === null ? undefined : startLiveUpdates(token)), [token]);
}
