import { useEffect } from 'react';

import { useAccount } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { i18n } from '@/i18n';
import { translateErrorCode } from '@/services/api/errors';
import { startBackgroundScheduling } from '@/services/backgroundSync';
import { type OfflineStore, offlineStore } from '@/services/offline/offlineStore';
import { startSyncScheduler } from '@/services/offline/syncScheduler';
import { showToast } from '@/stores/toastStore';

function announceOutcomes(store: OfflineStore, previousStore: OfflineStore): void {
  for (const { clientId, state, slot } of Object.values(store.submissions)) {
    const previousState = previousStore.submissions[clientId]?.state ?? state;
    if (state === previousState || state === 'queued') continue;
    showToast(
      i18n.t(`sync.toast.${state}`, { className: slot.class_name }),
      state === 'refused' || state === 'rejected' ? 'error' : 'success',
    );
  }
}

function announceMessageRefusals(store: OfflineStore, previousStore: OfflineStore): void {
  for (const { id, refusal } of Object.values(store.unsentMessages)) {
    const previousMessage = previousStore.unsentMessages[id];
    if (!refusal || !previousMessage || previousMessage.refusal) continue;
    showToast(i18n.t('messages.unsent.refused', { reason: translateErrorCode(refusal) }), 'error');
  }
}

/** Keeps the offline store in sync, and announces what becomes of each upload. */
export function useOfflineSync(): void {
  const session = useOfflineStore((store) => store.session);
  const { memberships } = useAccount();

  // A new membership restarts the scheduler, which downloads that membership's data.
  useEffect(() => (session ? startSyncScheduler(session) : undefined), [session, memberships]);
  useEffect(() => startBackgroundScheduling(), []);
  useEffect(() => offlineStore.subscribe(announceOutcomes), []);
  useEffect(() => offlineStore.subscribe(announceMessageRefusals), []);
}
