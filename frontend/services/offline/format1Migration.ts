/** Converts what version 1.0.0 stored: a queue under `rolls:`, and responses under `query:1:`. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import type {
  ClassRoster,
  Membership,
  RecentRollPage,
  RosterVersion,
  Schedule,
} from '@/services/api/generated';
import type { Page } from '@/services/api/pagination';
import { reportError } from '@/services/errorReporting';
import type { ServerSession } from '@/stores/sessionStore';

import { offlineStore, putRecord } from './offlineStore';
import { type Download, RECORD_FORMATS } from './records';
import { readEntries, removeEntries } from './recordStorage';

const QUERY_KEY_PREFIX = 'query:1:';

export function removeFormat1Queries(): Promise<void> {
  return removeEntries((key) => key.startsWith(QUERY_KEY_PREFIX));
}

function readResponses<Data>(
  { userId }: ServerSession,
  operationId: string,
): Promise<Download<Data>[]> {
  return readEntries(`${QUERY_KEY_PREFIX}${userId}:[{"_id":"${operationId}"`, (_key, json) => {
    const { queryKey, data, updatedAt } = JSON.parse(json);
    return { schoolId: queryKey[0].query?.school_id, updatedAt, data };
  });
}

/** Lets a teacher take rolls when the updated app first starts offline. */
async function migrateDownloads(session: ServerSession, memberships: Membership[]): Promise<void> {
  const [schedules, rollPages, versionPages, rosters] = await Promise.all([
    readResponses<{ version: string; schedule: Schedule }>(session, 'getSchedule'),
    readResponses<RecentRollPage>(session, 'listRecentRolls'),
    readResponses<Page<RosterVersion>>(session, 'listRosterVersions'),
    readResponses<ClassRoster>(session, 'getClassRoster'),
  ]);
  // Frees the space that the records need.
  await removeFormat1Queries();

  for (const {
    data: { schedule, version },
    ...download
  } of schedules) {
    const teacher = memberships.find(
      ({ school_id, role }) => school_id === download.schoolId && role === 'teacher',
    );
    const record = { ...download, data: { ...schedule, version } };
    if (teacher) await putRecord(session, 'schedules', teacher.id, record).catch(reportError);
  }
  for (const page of rollPages) {
    await putRecord(session, 'savedRolls', page.schoolId, page).catch(reportError);
  }
  for (const roster of rosters) {
    const classId = roster.data.class_id;
    const schoolId = versionPages.find(({ data }) =>
      data.items.some(({ class_id }) => class_id === classId),
    )?.schoolId;
    if (!schoolId) continue;
    await putRecord(session, 'rosters', classId, { ...roster, schoolId }).catch(reportError);
  }
}

async function migrateQueue(
  session: ServerSession,
  entryName: string,
  kind: 'submissions' | 'drafts',
): Promise<void> {
  const keyPrefix = `rolls:${session.userId}:${entryName}:`;
  const entries = await readEntries(keyPrefix, (key, json) => ({
    key,
    record: RECORD_FORMATS[kind].schema.validateSync(JSON.parse(json), { strict: true }),
  }));
  await Promise.all(
    entries.map(async ({ key, record }) => {
      const id = key.slice(keyPrefix.length);
      // An interrupted migration can have left the entry beside its record.
      if (!(id in offlineStore.getState()[kind])) await putRecord(session, kind, id, record);
      await AsyncStorage.removeItem(key);
    }),
  );
}

/** A queue entry is removed only after its record is stored. */
export async function migrateFormat1(
  session: ServerSession,
  memberships: Membership[],
): Promise<void> {
  await migrateDownloads(session, memberships).catch(reportError);
  await migrateQueue(session, 'submission', 'submissions').catch(reportError);
  await migrateQueue(session, 'draft', 'drafts').catch(reportError);
}
