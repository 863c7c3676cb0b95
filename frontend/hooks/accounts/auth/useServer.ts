import { useQuery } from '@tanstack/react-query';

import { getServerInfoOptions, type ServerInfo } from '@/services/api/generated';
import { useSessionStore } from '@/stores/sessionStore';

/** For a screen that opens only once a server is selected. */
export function useServerUrl(): string {
  return useSessionStore((state) => state.serverUrl ?? '');
}

/** Undefined until the active server has answered. */
export function useServerInfo(): ServerInfo | undefined {
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const options = getServerInfoOptions({ baseURL: serverUrl ?? undefined });
  return useQuery({ ...options, enabled: serverUrl !== null }).data;
}
