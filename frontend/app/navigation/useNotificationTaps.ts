import { useEffect } from 'react';

import type { Membership } from '@/services/api/generated';
import { getDeviceServices } from '@/services/device/deviceServices';
import type { TappedPush } from '@/services/device/types';
import { reportError } from '@/services/errorReporting';
import { preferActiveMembership } from '@/services/linkMembership';
import { useSessionStore } from '@/stores/sessionStore';
import { hasPermission } from '@/utils/domain/permissions';

import { switchMembership } from './navigationState';
import { navigationRef } from './stack';

/** Without the push's ids, only its title, the school's name, tells the memberships apart. */
function findRecipient({ title, data }: TappedPush): Membership | undefined {
  const memberships = useSessionStore.getState().account?.memberships ?? [];
  if (data.member_id) return memberships.find(({ id }) => id === data.member_id);
  const recipients = memberships.filter((membership) => hasPermission(membership, 'receiveAlerts'));
  return (
    preferActiveMembership(recipients.filter(({ school }) => school.name === title)) ??
    preferActiveMembership(recipients)
  );
}

async function openPush(push: TappedPush): Promise<void> {
  const membership = findRecipient(push);
  if (!membership) return;
  await switchMembership(membership.id);

  const { kind, conversation_id, announcement_id, pupil_id } = push.data;
  const options = { pop: true };
  if (typeof conversation_id === 'string') {
    navigationRef.navigate('Conversation', { conversationId: conversation_id }, options);
  } else if (typeof announcement_id === 'string') {
    navigationRef.navigate('Announcement', { announcementId: announcement_id });
  } else if (kind === 'staff_summary' && typeof pupil_id === 'string') {
    navigationRef.navigate('PupilTimeline', { pupilId: pupil_id });
  } else if (kind === 'sms_limit_warning') {
    navigationRef.navigate('SchoolMessages', undefined, options);
  } else {
    // A reminder can outlast the alerts, and a supervisor has no Alerts tab. Home shows the pupil.
    const opensAlerts = kind !== 'reminder' && hasPermission(membership, 'openAlertsTab');
    navigationRef.navigate('Tabs', { screen: opensAlerts ? 'Alerts' : 'Home' }, options);
  }
}

export function useNotificationTaps(): void {
  useEffect(
    () => getDeviceServices().push.subscribeToTaps((push) => openPush(push).catch(reportError)),
    [],
  );
}
