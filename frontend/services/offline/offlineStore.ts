/** The signed-in user's offline records, in memory and in storage. */

import { createStore } from 'zustand/vanilla';

import { reportError } from '@/services/errorReporting';
import type { ServerSession } from '@/stores/sessionStore';

import { isRecordKind, type OfflineRecords, RECORD_FORMATS, type RecordKind } from './records';
import { readRecords, removeAllDownloads, removeRecord, writeRecord } from './recordStorage';

type RecordsById = { [Kind in RecordKind]: Record<string, OfflineRecords[Kind]> };

export interface OfflineStore extends RecordsById {
  /** The session whose records are loaded. */
  session: ServerSession | null;
  isUploading: boolean;
  isDownloading: boolean;
  /** By school id, the error of the latest download. */
  downloadErrors: Record<string, unknown>;
}

/** Only services/offline writes to it. */
export const offlineStore = createStore<OfflineStore>(() => ({
  session: null,
  isUploading: false,
  isDownloading: false,
  downloadErrors: {},
  submissions: {},
  drafts: {},
  unsentMessages: {},
  schedules: {},
  rosters: {},
  savedRolls: {},
  classLists: {},
  timetables: {},
  timelines: {},
}));

/** The records that are in memory only, because their write failed. */
let unstoredRecords: { kind: RecordKind; id: string }[] = [];

export function isSessionOpen(session: ServerSession): boolean {
  return offlineStore.getState().session === session;
}

export function getOpenSession(): ServerSession {
  const { session } = offlineStore.getState();
  if (session === null) throw new Error('the offline store has no open session');
  return session;
}

/** Does nothing after the session has ended, since the store can then be another user's. */
export function updateOfflineStore(session: ServerSession, changes: Partial<OfflineStore>): void {
  if (isSessionOpen(session)) offlineStore.setState(changes);
}

/** An undefined record removes the id. */
function setInMemory(
  session: ServerSession,
  kind: RecordKind,
  id: string,
  record?: OfflineRecords[RecordKind],
): void {
  const records = { ...offlineStore.getState()[kind], [id]: record };
  if (!record) delete records[id];
  updateOfflineStore(session, { [kind]: records });
}

export async function openOfflineStore(session: ServerSession): Promise<void> {
  const storedRecords = await readRecords(session);
  unstoredRecords = [];
  offlineStore.setState({ ...offlineStore.getInitialState(), session });
  for (const { kind, id, record } of storedRecords) setInMemory(session, kind, id, record);
}

/** Deletes the downloads. The user's own work stays in storage. */
export async function closeOfflineStore(): Promise<void> {
  offlineStore.setState(offlineStore.getInitialState());
  await removeAllDownloads();
}

/** The record appears only once it is stored. */
export async function commitRecord<Kind extends RecordKind>(
  session: ServerSession,
  kind: Kind,
  id: string,
  record: OfflineRecords[Kind],
): Promise<void> {
  await writeRecord(session, { kind, id, record });
  setInMemory(session, kind, id, record);
}

/** The record appears at once. If its write rejects, the next sync repeats the write. */
export async function putRecord<Kind extends RecordKind>(
  session: ServerSession,
  kind: Kind,
  id: string,
  record: OfflineRecords[Kind],
): Promise<void> {
  if (!isSessionOpen(session)) return;
  setInMemory(session, kind, id, record);
  try {
    await writeRecord(session, { kind, id, record });
  } catch (error) {
    unstoredRecords.push({ kind, id });
    throw error;
  }
}

export async function retryFailedWrites(session: ServerSession): Promise<void> {
  for (const { kind, id } of unstoredRecords.splice(0)) {
    const record = offlineStore.getState()[kind][id];
    if (record) await putRecord(session, kind, id, record).catch(reportError);
  }
}

export async function deleteRecord(
  session: ServerSession,
  kind: RecordKind,
  id: string,
): Promise<void> {
  setInMemory(session, kind, id);
  await removeRecord(session, kind, id);
}

/** Deletes the school's downloads of one kind, except those with retainedIds. */
export async function deleteDownloads(
  session: ServerSession,
  kind: RecordKind,
  schoolId: string,
  retainedIds: string[] = [],
): Promise<void> {
  const ids = Object.entries<OfflineRecords[RecordKind]>(offlineStore.getState()[kind])
    .filter(([, record]) => 'schoolId' in record && record.schoolId === schoolId)
    .map(([id]) => id)
    .filter((id) => !retainedIds.includes(id));
  await Promise.all(ids.map((id) => deleteRecord(session, kind, id)));
}

export async function deleteSchoolDownloads(
  session: ServerSession,
  schoolId: string,
): Promise<void> {
  const kinds = Object.keys(RECORD_FORMATS).filter(isRecordKind);
  await Promise.all(kinds.map((kind) => deleteDownloads(session, kind, schoolId)));
}
