import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PushState {
  /** Each account's answer on this phone. An account that has not answered has no entry. */
  optInByAccountId: Partial<Record<string, boolean>>;
  hasDeviceToken: boolean;
  /** What the server last accepted since the app started. */
  sentToken?: string | null;
}

export const usePushStore = create<PushState>()(
  persist((): PushState => ({ optInByAccountId: {}, hasDeviceToken: false }), {
    name: 'push',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ optInByAccountId, hasDeviceToken }) => ({ optInByAccountId, hasDeviceToken }),
  }),
);

export function setPushOptIn(accountId: string, isOptedIn: boolean): void {
  usePushStore.setState(({ optInByAccountId }) => ({
    optInByAccountId: { ...optInByAccountId, [accountId]: isOptedIn },
  }));
}
