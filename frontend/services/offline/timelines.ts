/** The timelines that were opened on this phone, kept for a home visit without a network. */

import { hasErrorCode } from '@/services/api/errors';
import { getPupilTimeline, type Membership, type TimelinePupil } from '@/services/api/generated';
import { reportError } from '@/services/errorReporting';
import { getRequestOptions, type ServerSession, useSessionStore } from '@/stores/sessionStore';
import { hasPermission } from '@/utils/domain/permissions';

import { deleteRecord, offlineStore, putRecord } from './offlineStore';

const MAX_TIMELINE_COUNT = 60;
/** No roster changes when a parent is erased or a note is deleted. */
const MAX_TIMELINE_AGE_MS = 7 * 24 * 3_600_000;

function listMemberships(
  schoolId: string,
  account = useSessionStore.getState().account,
): Membership[] {
  return (account?.memberships ?? []).filter(({ school_id }) => school_id === schoolId);
}

function canWorkOnCase({ school_id, class_id }: TimelinePupil): boolean {
  return listMemberships(school_id).some((member) =>
    hasPermission(member, 'workOnCases', class_id),
  );
}

async function deleteOldestTimelines(session: ServerSession): Promise<void> {
  const oldestTimelines = Object.values(offlineStore.getState().timelines)
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(MAX_TIMELINE_COUNT);
  for (const { data } of oldestTimelines) await deleteRecord(session, 'timelines', data.pupil.id);
}

/** A refusal deletes the stored copy, then rejects. */
export async function downloadTimeline(
  session: ServerSession,
  pupilId: string,
  signal?: AbortSignal,
): Promise<void> {
  const { account } = useSessionStore.getState();
  const request = { ...getRequestOptions(session), path: { pupil_id: pupilId }, signal };
  const { data } = await getPupilTimeline(request).catch(async (error: unknown) => {
    if (hasErrorCode(error, 'forbidden')) await deleteRecord(session, 'timelines', pupilId);
    throw error;
  });
  const schoolId = data.pupil.school_id;
  // The response can hold notes that were readable only by a membership that has ended since.
  const membershipCount = listMemberships(schoolId).length;
  if (membershipCount === 0 || membershipCount < listMemberships(schoolId, account).length) return;
  const download = { schoolId, updatedAt: Date.now(), data };
  await putRecord(session, 'timelines', pupilId, download).catch(reportError);
  await deleteOldestTimelines(session);
}

/**
 * Deletes the timelines that the member may no longer read. Call it after the rosters' download:
 * a changed roster can mean that a pupil was deleted or changed class.
 */
export async function revalidateTimelines(session: ServerSession, schoolId: string): Promise<void> {
  const { timelines, rosters } = offlineStore.getState();
  for (const { updatedAt, data } of Object.values(timelines)) {
    const roster = rosters[data.pupil.class_id];
    const ageMs = Math.abs(Date.now() - updatedAt);
    const isOutdated = !roster || roster.updatedAt > updatedAt || ageMs > MAX_TIMELINE_AGE_MS;
    if (!canWorkOnCase(data.pupil)) {
      await deleteRecord(session, 'timelines', data.pupil.id);
    } else if (data.pupil.school_id === schoolId && isOutdated) {
      await downloadTimeline(session, data.pupil.id).catch((error: unknown) => {
        if (!hasErrorCode(error, 'forbidden')) throw error;
      });
    }
  }
}
