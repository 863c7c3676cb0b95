import { useEffect } from 'react';

import { useAccount } from '@/hooks/useMembership';
import { i18n } from '@/i18n';
import { reportError } from '@/services/errorReporting';
import { claimInterruption, discardInterruption } from '@/stores/formRecovery';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { switchMembership, waitForRoute } from './navigationState';
import { navigationRef } from './stack';

async function reopenScreens(userId: string): Promise<void> {
  const interruption = claimInterruption(userId);
  if (!interruption) return;
  const { memberId, navigationState } = interruption;
  const memberIds = useSessionStore.getState().account?.memberships.map(({ id }) => id) ?? [];
  const hasSameAccess = memberId ? memberIds.includes(memberId) : memberIds.length === 0;
  if (!hasSameAccess) return discardInterruption();

  await (memberId ? switchMembership(memberId) : waitForRoute('JoinSchool'));
  navigationRef.resetRoot(navigationState);
  showToast(i18n.t('common.inputKept'));
}

/** Reopens the screens that had unsaved input when this user's previous session expired. */
export function useInterruptedScreens(): void {
  const userId = useAccount().id;
  useEffect(() => {
    reopenScreens(userId).catch(reportError);
  }, [userId]);
}
