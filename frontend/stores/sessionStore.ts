import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Account, Membership } from '@/services/api/generated';

interface SessionState {
  /** Kept in the secure store, not in AsyncStorage. */
  token: string | null;
  account: Account | null;
  activeMemberId: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ token: null, account: null, activeMemberId: null }), {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account, activeMemberId }) => ({ account, activeMemberId }),
    skipHydration: true,
  }),
);

export function selectMembership(state: SessionState): Membership | undefined {
  const memberships = state.account?.memberships ?? [];
  return memberships.find(({ id }) => id === state.activeMemberId) ?? memberships[0];
}

export function setActiveMember(memberId: string): void {
  useSessionStore.setState({ activeMemberId: memberId });
}
