/** Finds the membership under which a link's target opens. */

import { selectMembership, useSessionStore } from '@/stores/sessionStore';
import type { Link } from '@/utils/domain/links';
import { hasPermission } from '@/utils/domain/permissions';

import { ApiError } from './api/errors';
import { getAlert, getPupil, getSlot, type Membership } from './api/generated';

type MembershipFilter = (membership: Membership) => boolean;

/** Returns the active membership if it is among candidates, else the first candidate. */
export function preferActiveMembership(candidates: Membership[]): Membership | undefined {
  const activeMemberId = selectMembership(useSessionStore.getState())?.id;
  return candidates.find(({ id }) => id === activeMemberId) ?? candidates[0];
}

async function fetchPupilFilter(pupilId: string): Promise<MembershipFilter> {
  const { school_id, can_read_risk } = (await getPupil({ path: { pupil_id: pupilId } })).data;
  return (membership) =>
    membership.school_id === school_id && hasPermission(membership, 'viewRisk') === can_read_risk;
}

async function fetchMembershipFilter(link: Link): Promise<MembershipFilter> {
  switch (link.name) {
    case 'PupilDetail':
      return fetchPupilFilter(link.params.pupilId);
    case 'AlertDetail': {
      const { data: alert } = await getAlert({ path: { alert_id: link.params.alertId } });
      return fetchPupilFilter(alert.pupil_id);
    }
    case 'TakeRoll': {
      const { data: slot } = await getSlot({ path: { slot_id: link.params.slotId } });
      return (membership) =>
        membership.school_id === slot.school_id && hasPermission(membership, 'takeRoll');
    }
    case 'JoinSchool':
      return () => true;
  }
}

/** Resolves to undefined when the request fails: the link's screen then shows why. */
export async function findLinkMembership(link: Link): Promise<Membership | undefined> {
  const memberships = useSessionStore.getState().account?.memberships ?? [];
  if (memberships.length <= 1) return memberships[0];
  try {
    return preferActiveMembership(memberships.filter(await fetchMembershipFilter(link)));
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}
