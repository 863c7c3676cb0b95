import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Account, Language, Membership } from '@/services/api/generated';
import { calibrateTimeZone } from '@/utils/domain/dates';

/** A signed-in user on one server. */
export interface ServerSession {
  serverUrl: string;
  userId: string;
  token: string;
}

interface SessionState {
  /** Stored with the account, so that no restart pairs them differently. It outlives a sign-out. */
  serverUrl: string | null;
  /** Kept in the secure store, not in AsyncStorage. */
  token: string | null;
  account: Account | null;
  activeMemberId: string | null;
  /** The language selected in Settings, until the server has saved it. */
  unsentLanguage?: Language;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({ serverUrl: null, token: null, account: null, activeMemberId: null }),
    {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ serverUrl, account, activeMemberId, unsentLanguage }) => ({
        serverUrl,
        account,
        activeMemberId,
        unsentLanguage,
      }),
      skipHydration: true,
    },
  ),
);

useSessionStore.subscribe(({ account }) => {
  for (const { school, utc_offset } of account?.memberships ?? []) {
    if (utc_offset) calibrateTimeZone(school.timezone, utc_offset);
  }
});

export function selectMembership(state: SessionState): Membership | undefined {
  const memberships = state.account?.memberships ?? [];
  return memberships.find(({ id }) => id === state.activeMemberId) ?? memberships[0];
}

/** Sends a request as session, even if another session has started since. */
export function getRequestOptions({ serverUrl, token }: ServerSession): {
  baseURL: string;
  auth: string;
} {
  return { baseURL: serverUrl, auth: token };
}

export function setActiveMember(memberId: string): void {
  useSessionStore.setState({ activeMemberId: memberId });
}
