import { useEffect } from 'react';

import { getDeviceServices } from '@/services/device/deviceServices';
import { reportError } from '@/services/errorReporting';
import { preferActiveMembership } from '@/services/linkMembership';
import { useSessionStore } from '@/stores/sessionStore';
import { isAlertRecipient } from '@/utils/domain/alertRecipients';
import { hasPermission } from '@/utils/domain/permissions';

import { switchMembership } from './navigationState';
import { navigationRef } from './stack';

/** A push carries no ids; its title is the school's name. */
async function openAlerts(title: string | null): Promise<void> {
  const memberships = useSessionStore.getState().account?.memberships ?? [];
  const recipients = memberships.filter(isAlertRecipient);
  const membership =
    preferActiveMembership(recipients.filter(({ school }) => school.name === title)) ??
    preferActiveMembership(recipients);
  if (!membership) return;
  await switchMembership(membership.id);
  // A supervisor has no Alerts tab. Their cases are on Home.
  const screen = hasPermission(membership, 'openAlertsTab') ? 'Alerts' : 'Home';
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}

export function useNotificationTaps(): void {
  useEffect(
    () => getDeviceServices().push.subscribeToTaps((title) => openAlerts(title).catch(reportError)),
    [],
  );
}
