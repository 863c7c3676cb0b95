import { create } from 'zustand';

export const VERSION_MISMATCHES = ['app_outdated', 'server_outdated'] as const;

type VersionMismatch = (typeof VERSION_MISMATCHES)[number];

interface ServerState {
  /** The build's own server. */
  defaultUrl?: string;
  /** Why the active server cannot serve this app. */
  versionMismatch?: VersionMismatch;
}

export const useServerStore = create<ServerState>(() => ({}));
