/** A sign-in in progress. It is stored, since the system can kill the app behind the SMS app. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CodeRequest } from '@/utils/domain/addresses';

/** After this time, the next person to sign in on a shared phone can be someone else. */
const MAX_AGE_MS = 60 * 60_000;

interface SignInState {
  inviteCode?: string;
  codeRequest?: CodeRequest;
  updatedAt: number;
}

export const useSignInStore = create<SignInState>()(
  persist((): SignInState => ({ updatedAt: 0 }), {
    name: 'signIn',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateSignIn(changes: Omit<SignInState, 'updatedAt'>): void {
  useSignInStore.setState({ ...changes, updatedAt: Date.now() });
}

export function discardSignIn(): void {
  updateSignIn({ inviteCode: undefined, codeRequest: undefined });
}

export async function restoreSignIn(): Promise<void> {
  await useSignInStore.persist.rehydrate();
  const { inviteCode, codeRequest, updatedAt } = useSignInStore.getState();
  if ((inviteCode || codeRequest) && Date.now() - updatedAt > MAX_AGE_MS) discardSignIn();
}
