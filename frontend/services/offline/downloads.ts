/** Requests that bring one part of the offline store up to date. */

import { hashKey } from '@tanstack/react-query';

import {
  type ClassRoster,
  getClassRoster,
  getSchedule,
  listClasses,
  listRecentRolls,
  listRosterVersions,
  listSlots,
  type Membership,
  type RollSummary,
} from '@/services/api/generated';
import { fetchFullList } from '@/services/api/pagination';
import { reportError } from '@/services/errorReporting';
import { fetchCalendar } from '@/services/queries/schools';
import { getRequestOptions, type ServerSession, useSessionStore } from '@/stores/sessionStore';
import { hasPermission } from '@/utils/domain/permissions';
import { selectLatestRevisions } from '@/utils/domain/rolls';

import { deleteDownloads, isSessionOpen, offlineStore, putRecord } from './offlineStore';
import type { Download, OfflineRecords, RecordKind, SavedRolls } from './records';
import { revalidateTimelines } from './timelines';

const TIMETABLE_MAX_AGE_MS = 24 * 3_600_000;

type DownloadKind = Exclude<RecordKind, 'submissions' | 'drafts' | 'unsentMessages'>;

/** Discards a response that arrives after the school's membership has ended. */
async function storeDownload<Kind extends DownloadKind>(
  session: ServerSession,
  kind: Kind,
  id: string,
  download: OfflineRecords[Kind],
): Promise<void> {
  if (!listRollMemberships().some(({ school_id }) => school_id === download.schoolId)) return;
  await putRecord(session, kind, id, download).catch(reportError);
}

function buildDownload<Data>(schoolId: string, data: Data): Download<Data> {
  return { schoolId, updatedAt: Date.now(), data };
}

export function listRollMemberships(): Membership[] {
  const memberships = useSessionStore.getState().account?.memberships ?? [];
  return memberships.filter((membership) => hasPermission(membership, 'takeRoll'));
}

async function downloadTeacherSchedule(
  session: ServerSession,
  { id, school_id }: Membership,
): Promise<void> {
  const storedSchedule = offlineStore.getState().schedules[id]?.data;
  const query = { school_id, version: storedSchedule?.version };
  const { data: response } = await getSchedule({ ...getRequestOptions(session), query });
  const schedule = response.schedule
    ? { ...response.schedule, version: response.version }
    : storedSchedule;
  if (schedule) await storeDownload(session, 'schedules', id, buildDownload(school_id, schedule));
}

/** By age and not after each change: the school's slots are the largest download. */
async function downloadTimetables(
  session: ServerSession,
  schoolId: string,
  classIds: string[],
): Promise<void> {
  await deleteDownloads(session, 'timetables', schoolId, classIds);
  const { timetables } = offlineStore.getState();
  const minUpdatedAt = Date.now() - TIMETABLE_MAX_AGE_MS;
  if (classIds.every((classId) => (timetables[classId]?.updatedAt ?? 0) > minUpdatedAt)) return;

  const query = { school_id: schoolId, include_recently_ended: true };
  const slots = await fetchFullList(listSlots, query, getRequestOptions(session));
  for (const classId of classIds) {
    const classSlots = slots.filter(({ class_id }) => class_id === classId);
    await storeDownload(session, 'timetables', classId, buildDownload(schoolId, classSlots));
  }
}

async function downloadSchoolSchedule(
  session: ServerSession,
  { id, school_id }: Membership,
): Promise<void> {
  const options = getRequestOptions(session);
  const [calendar, classes] = await Promise.all([
    fetchCalendar(school_id, options),
    fetchFullList(listClasses, { school_id }, options),
  ]);
  const schedule = { ...calendar, slots: [], substitutions: [] };
  await storeDownload(session, 'schedules', id, buildDownload(school_id, schedule));
  await storeDownload(session, 'classLists', school_id, buildDownload(school_id, classes));
  const activeClassIds = classes.filter(({ archived }) => !archived).map((item) => item.id);
  await downloadTimetables(session, school_id, activeClassIds);
}

export function downloadSchedule(session: ServerSession, membership: Membership): Promise<void> {
  return hasPermission(membership, 'takeAnyRoll')
    ? downloadSchoolSchedule(session, membership)
    : downloadTeacherSchedule(session, membership);
}

/** Makes the next download of the school's rolls a complete one. */
export function expireSavedRolls(session: ServerSession, schoolId: string): Promise<void> {
  return updateSavedRolls(session, schoolId, { synced_at: undefined });
}

export async function storeRoster(
  session: ServerSession,
  schoolId: string,
  roster: ClassRoster,
): Promise<void> {
  const storedRoster = offlineStore.getState().rosters[roster.class_id]?.data;
  await storeDownload(session, 'rosters', roster.class_id, buildDownload(schoolId, roster));
  // An enrollment changes who is unmarked in a saved roll, which no incremental response reports.
  if (storedRoster && hashKey(storedRoster.enrollments) !== hashKey(roster.enrollments)) {
    await expireSavedRolls(session, schoolId);
  }
}

/** Fetches the rosters that changed, and deletes those of the classes that are no longer listed. */
export async function downloadRosters(
  session: ServerSession,
  membership: Membership,
): Promise<void> {
  const { school_id } = membership;
  const hadSyncedRolls = getSavedRolls(school_id).synced_at !== undefined;
  const options = getRequestOptions(session);
  const { items: versions } = (await listRosterVersions({ ...options, query: { school_id } })).data;
  const classIds = versions.map(({ class_id }) => class_id);
  await deleteDownloads(session, 'rosters', school_id, classIds);
  // In sequence: on a slow network, 50 parallel requests would all time out.
  for (const { class_id, version } of versions) {
    if (!isSessionOpen(session)) return;
    if (offlineStore.getState().rosters[class_id]?.data.version === version) continue;
    const { data: roster } = await getClassRoster({ ...options, path: { class_id } });
    await storeRoster(session, school_id, roster);
  }
  if (hadSyncedRolls && isSessionOpen(session) && !getSavedRolls(school_id).synced_at) {
    await downloadRecentRolls(session, membership);
  }
  await revalidateTimelines(session, school_id);
}

export function getSavedRolls(schoolId: string): SavedRolls {
  return offlineStore.getState().savedRolls[schoolId]?.data ?? { items: [] };
}

export function updateSavedRolls(
  session: ServerSession,
  schoolId: string,
  changes: Partial<SavedRolls>,
): Promise<void> {
  const data = { ...getSavedRolls(schoolId), ...changes };
  return storeDownload(session, 'savedRolls', schoolId, buildDownload(schoolId, data));
}

/**
 * Returns the stored rolls with responseRolls in place of outdatedRolls, whatever their revisions:
 * a restored server has lower ones. A roll that was uploaded during the request is kept.
 */
export function replaceSavedRolls(
  schoolId: string,
  outdatedRolls: RollSummary[],
  responseRolls: RollSummary[],
): RollSummary[] {
  const retainedRolls = getSavedRolls(schoolId).items.filter(
    (roll) => !outdatedRolls.includes(roll),
  );
  return selectLatestRevisions([...retainedRolls, ...responseRolls]);
}

export async function downloadRecentRolls(
  session: ServerSession,
  { school_id }: Membership,
): Promise<void> {
  const { items: earlierRolls, synced_at, listedAt } = getSavedRolls(school_id);
  const requestedAt = Date.now();
  const query = { school_id, synced_at };
  const { data: page } = await listRecentRolls({ ...getRequestOptions(session), query });
  const outdatedRolls = earlierRolls.filter(
    ({ slot_id, date }) =>
      !page.is_incremental ||
      page.items.some((roll) => roll.slot_id === slot_id && roll.date === date),
  );
  const needsCompleteList = page.is_incremental && !getSavedRolls(school_id).synced_at;
  await updateSavedRolls(session, school_id, {
    items: replaceSavedRolls(school_id, outdatedRolls, page.items),
    cancellations: page.cancellations,
    synced_at: needsCompleteList ? undefined : page.synced_at,
    listedAt: page.is_incremental ? listedAt : requestedAt,
  });
}
